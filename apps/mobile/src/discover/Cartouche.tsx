import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { floatingShadow, radius, space } from '../theme/tokens';
import { Text } from '../ui/Text';

/** The screen's title in a double frame, as on the plate of an atlas. */
export function Cartouche(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <Text role="heading" variant="heading" face="bold" style={styles.title}>
        {t('discover.title')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: {
    margin: space.xs,
    marginLeft: space.sm,
    padding: 3,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
    ...floatingShadow,
  },
  title: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: 2,
  },
}));
