import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '../theme/tokens';
import { Footer, useBottomInset } from '../ui/Footer';

/** What scrolls below a switch, with its own main action. */
export function Pane({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const bottom = useBottomInset();
  return (
    <View style={styles.pane}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: space.xl + (footer ? 0 : bottom) }]}>
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, width: '100%', maxWidth: size.page, alignSelf: 'center' },
  content: { gap: space.xl, padding: space.lg },
});
