import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Text } from './Text';

export interface Figure {
  value: string;
  label: string;
}

/** A row like a map's legend: value above, label below, hairlines between. It wraps under large text. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Text variant="heading" centered>
            {value}
          </Text>
          <Text variant="legend" color="inkSoft" centered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  figure: { flexGrow: 1, paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.rule },
}));
