import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { useBottomInset } from './Footer';

/** The scrolling body of a `MapSheetLayout`, within the page's margins. */
export function SheetScroll(props: ScrollViewProps): ReactNode {
  const paddingBottom = space.xl + useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg, paddingHorizontal: space.lg } });
