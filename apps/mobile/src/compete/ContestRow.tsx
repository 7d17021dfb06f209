import type { BadgeId } from '@scenic/core/portfolio/badges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeArt } from '../portfolio/BadgeArt';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface ContestRowProps {
  legend: string;
  title: string;
  badgeId: BadgeId;
  points: number;
  share: number;
  /** The progress in words. */
  progress: string;
  onPress?: () => void;
}

/** A challenge or a hunt, with its prize and how far the driver has come. */
export function ContestRow({ legend, title, badgeId, points, share, progress, onPress }: ContestRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDone = share >= 1;
  const content = (
    <>
      <BadgeArt id={badgeId} isEarned={isDone} size={64} />
      <View style={styles.text}>
        <Text variant="legend" color="inkSoft">
          {legend}
        </Text>
        <Text variant="heading">{title}</Text>
        <ProgressBar share={share} />
        <View style={styles.figures}>
          <Text variant="small" color={isDone ? 'scenic' : 'ink'}>
            {isDone ? t('compete.challenge.completed') : progress}
          </Text>
          {points > 0 && (
            <Text variant="small" face="italic" color="inkSoft">
              {t('compete.points', { count: points })}
            </Text>
          )}
        </View>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role="button" style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  text: { flex: 1, gap: space.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
}));
