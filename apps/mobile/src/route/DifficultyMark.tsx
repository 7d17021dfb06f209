import { DIFFICULTIES, type Difficulty } from '@scenic/core/routing/options';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';
import { Text } from '../ui/Text';

const COLORS: Record<Difficulty, ColorName> = { easy: 'scenic', moderate: 'caution', challenging: 'accent' };
const PEAKS = ['M0 12 4.5 5 9 12Z', 'M7 12 12 2.5 17 12Z', 'M15 12 20.5 0 26 12Z'];
const WIDTHS = [9, 17, 26];

/** One, two or three peaks beside the word. */
export function DifficultyMark({ difficulty }: { difficulty: Difficulty }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const level = DIFFICULTIES.indexOf(difficulty);
  return (
    <View style={styles.mark}>
      <Svg width={WIDTHS[level]} height={12}>
        <Path d={PEAKS.slice(0, level + 1).join('')} fill={colors[COLORS[difficulty]]} />
      </Svg>
      <Text variant="small" face="semibold" color={COLORS[difficulty]}>
        {t(`common.difficulty.${difficulty}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ mark: { flexDirection: 'row', alignItems: 'center', gap: 5 } });
