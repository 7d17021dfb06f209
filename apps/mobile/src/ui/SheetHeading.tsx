import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

/** The header of a `MapSheetLayout`: a legend line over a title. */
export function SheetHeading({
  legend,
  title,
  isLive,
}: {
  legend: string;
  title: string;
  isLive?: boolean;
}): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="legend" color={isLive ? 'accent' : 'inkSoft'} aria-live="polite">
        {legend}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md } });
