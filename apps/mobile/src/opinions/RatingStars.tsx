import { type Opinions, STARS } from '@scenic/core/opinions/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { whenSignedIn } from '../account/welcomeFlow';
import { api, queries } from '../api/client';
import { useChange } from '../api/useChange';
import { radius, size } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Stars = Opinions['myStars'];

/** A tap on the rating that is already given takes it back. */
export function RatingStars({ id, myStars }: { id: string; myStars: Stars }): ReactNode {
  const { t } = useTranslation();
  const rate = useChange({
    send: (stars: Stars) => api.opinions.rate({ id, stars }),
    outdates: [queries.opinions.key(), queries.routes.key(), queries.suggestions.key()],
  });
  const shown = rate.isPending ? rate.variables : myStars;
  return (
    <View role="radiogroup" aria-label={t('opinions.rate')} style={styles.stars}>
      {STARS.map((stars) => {
        const isLit = stars <= (shown ?? 0);
        return (
          <Touchable
            key={stars}
            role="radio"
            aria-checked={stars === shown}
            aria-label={t('opinions.stars', { count: stars })}
            onPress={() => whenSignedIn(() => rate.mutate(stars === shown ? null : stars))}
            style={styles.star}
          >
            <Icon icon={Star} size={26} color={isLit ? 'caution' : 'inkSoft'} filled={isLit} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', marginLeft: -9 },
  star: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.plate,
  },
});
