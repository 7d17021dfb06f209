import { useNavigation } from '@react-navigation/native';
import { BADGE_IDS } from '@scenic/core/portfolio/badges';
import type { Profile } from '@scenic/core/profile/profile';
import { useQuery } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Medal from 'lucide-react-native/icons/medal';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queries } from '../api/client';
import { useFormat } from '../i18n/i18n';
import { space } from '../theme/tokens';
import { Figures } from '../ui/Figures';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { BadgeArt } from './BadgeArt';

const BADGES_SHOWN = 5;

/** Points and streak are kept on the device. A total that could not be fetched is a dash. */
export function PortfolioSummary({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data } = useQuery(queries.portfolio.get.queryOptions());
  const totals = data?.totals;
  const earned = data?.badges.map(({ id }) => id).reverse() ?? [];
  const showcase = [...new Set([...earned, ...BADGE_IDS])].slice(0, BADGES_SHOWN);
  const openBadges = () => navigation.navigate('Badges');
  return (
    <View>
      <Figures
        figures={[
          { label: t('portfolio.points'), value: format.number(profile.points) },
          { label: t('portfolio.streak'), value: t('portfolio.days', { count: profile.streakDays }) },
          { label: t('drive.summary.distance'), value: totals ? format.distance(totals.distanceKm * 1000) : '–' },
          { label: t('common.figure.ascent'), value: totals ? format.height(totals.ascentM) : '–' },
        ]}
      />
      <Touchable role="button" aria-label={t('portfolio.showBadges')} style={styles.showcase} onPress={openBadges}>
        {showcase.map((id) => (
          <BadgeArt key={id} id={id} isEarned={earned.includes(id)} />
        ))}
      </Touchable>
      <ListRow
        opens
        icon={Medal}
        title={t('portfolio.badges')}
        value={data && t('compete.of', { value: earned.length, target: BADGE_IDS.length })}
        onPress={openBadges}
      />
      <ListRow
        opens
        icon={MapIcon}
        title={t('portfolio.roads.title')}
        value={totals && format.number(totals.drives)}
        onPress={() => navigation.navigate('Roads')}
      />
      <ListRow
        opens
        icon={Mountain}
        title={t('portfolio.passes.title')}
        value={totals && format.number(totals.passes)}
        onPress={() => navigation.navigate('Passes')}
      />
      <ListRow
        opens
        icon={Images}
        title={t('portfolio.shared')}
        subtitle={t('portfolio.sharedHint')}
        onPress={() => navigation.navigate('Driver', { userId: profile.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space.lg, paddingBottom: space.sm },
});
