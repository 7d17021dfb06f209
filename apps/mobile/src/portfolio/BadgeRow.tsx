import { type BadgeId, isMilestone, MILESTONES, type Totals } from '@scenic/core/portfolio/badges';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Format } from '../i18n/format';
import { useFormat } from '../i18n/i18n';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { BadgeArt } from './BadgeArt';

function amountOf(total: keyof Totals, value: number, format: Format): string {
  if (total === 'distanceKm') return format.distance(value * 1000);
  return total === 'ascentM' ? format.height(value) : format.number(value);
}

function featOf(id: BadgeId, t: TFunction, format: Format): string {
  if (!isMilestone(id)) return t(`portfolio.feat.${id}`);
  if (id === 'firstDrive' || id === 'firstPass') return t(`portfolio.feat.${id}`);
  const { of, target } = MILESTONES[id];
  return t(`portfolio.feat.${of}`, { amount: amountOf(of, target, format) });
}

interface BadgeRowProps {
  id: BadgeId;
  isEarned: boolean;
  earnedAt?: string;
  /** Shows how near a milestone is. */
  totals?: Totals;
}

export function BadgeRow({ id, isEarned, earnedAt, totals }: BadgeRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const goal =
    totals && !isEarned && isMilestone(id) ? { ...MILESTONES[id], value: totals[MILESTONES[id].of] } : undefined;
  return (
    <View style={styles.row}>
      <BadgeArt id={id} isEarned={isEarned} />
      <View style={styles.text}>
        <Text face="semibold">{t(`portfolio.badge.${id}`)}</Text>
        <Text variant="small" color="inkSoft">
          {[featOf(id, t, format), earnedAt && format.date(Date.parse(earnedAt))].filter(Boolean).join(' · ')}
        </Text>
        {goal && goal.value > 0 && <ProgressBar share={goal.value / goal.target} />}
      </View>
      {goal && goal.value > 0 && (
        <Text variant="small" color="inkSoft">
          {amountOf(goal.of, goal.value, format)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  text: { flex: 1, gap: 2 },
}));
