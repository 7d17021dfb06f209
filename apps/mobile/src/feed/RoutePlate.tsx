import { useNavigation } from '@react-navigation/native';
import type { RouteSummary } from '@scenic/core/routes/route';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { measuresOf } from '../discover/RouteCard';
import { useFormat } from '../i18n/i18n';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { CountryLine } from '../route/RouteHeading';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The server draws pictures up to twice this wide. */
const MAX_WIDTH = 600;
const ASPECT = 1.7;

/** In a post without photos, the route is the picture. */
export function RoutePlate({ route }: { route: RouteSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [width, setWidth] = useState(0);
  return (
    <Touchable role="link" feedback="dim" onPress={() => navigation.navigate('Route', { id: route.id })}>
      <View
        style={styles.picture}
        // A screen that is covered reports no width on the web.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))}
      >
        {width > 0 && <RouteThumbnail route={route} width={width} size={Math.round(width / ASPECT)} />}
        <Text color="inkSoft" style={styles.credit}>
          {t('map.credit')}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="heading">{route.name}</Text>
        <CountryLine countries={route.countries} />
        <Text variant="small">{measuresOf(route, format)}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: MAX_WIDTH, aspectRatio: ASPECT },
  credit: { position: 'absolute', right: space.sm, bottom: 2, fontSize: 11, lineHeight: 16 },
  words: { gap: 3, paddingTop: space.sm },
});
