import type { Directions } from '@scenic/core/routing/directions';
import { ROAD_TYPES } from '@scenic/core/routing/options';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Mountain from 'lucide-react-native/icons/mountain';
import Spline from 'lucide-react-native/icons/spline';
import Trees from 'lucide-react-native/icons/trees';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { type Fact, FactLine } from './FactLine';

const MIN_SHARE = 0.05;
const MIN_KM = 0.5;
const MAX_PASSES = 6;

/** Why a route is good, in facts from the map. */
export function RouteMerits({ directions: { facts, highlights } }: { directions: Directions }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();

  const passes = highlights
    .filter(({ type }) => type === 'pass')
    .slice(0, MAX_PASSES)
    .map(({ name = t('route.merit.pass'), elevationM }) =>
      elevationM === undefined ? name : `${name}, ${format.height(elevationM)}`,
    );
  const viewpoints = highlights.filter(({ type }) => type === 'viewpoint').length;
  const bends = [
    facts.bends > 0 && t('route.merit.bends', { count: facts.bends }),
    facts.hairpins > 0 && t('route.merit.hairpins', { count: facts.hairpins }),
  ].filter(Boolean);

  const candidates: (Fact | false)[] = [
    ...[...new Set(passes)].map((text): Fact => ({ icon: Mountain, color: 'scenic', text })),
    bends.length > 0 && { icon: Spline, color: 'scenic', text: bends.join(', ') },
    viewpoints > 0 && { icon: Binoculars, color: 'scenic', text: t('route.merit.viewpoints', { count: viewpoints }) },
    facts.waterKm >= MIN_KM && {
      icon: Waves,
      color: 'water',
      text: t('route.merit.water', { distance: format.distance(facts.waterKm * 1000) }),
    },
    facts.woodsKm >= MIN_KM && {
      icon: Trees,
      color: 'scenic',
      text: t('route.merit.woods', { distance: format.distance(facts.woodsKm * 1000) }),
    },
  ];
  const merits = candidates.filter((fact) => fact !== false);
  const shares = facts.roadTypeShares;
  const roadTypes = ROAD_TYPES.filter((type) => shares[type] >= MIN_SHARE).sort((a, b) => shares[b] - shares[a]);

  if (merits.length + roadTypes.length === 0) return null;
  return (
    <Section title={t('route.merits')} gap={space.sm}>
      {merits.map((fact) => (
        <FactLine key={fact.text} {...fact} />
      ))}
      <View style={styles.shares}>
        {roadTypes.map((type) => (
          <View key={type} style={styles.share}>
            <Text variant="small" style={styles.shareName}>
              {t(`common.roadType.${type}`)}
            </Text>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${100 * shares[type]}%` }]} />
            </View>
            <Text variant="small" color="inkSoft" style={styles.shareFigure}>
              {format.percent(shares[type])}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  shares: { gap: 6, paddingTop: space.xs },
  share: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shareName: { width: '46%' },
  track: { flex: 1, height: 4, backgroundColor: colors.wash },
  fill: { height: 4, backgroundColor: colors.scenic },
  shareFigure: { minWidth: 42, textAlign: 'right' },
}));
