import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';

/** Drawn like a map's scale bar. The figures that it shows must stand beside it in words. */
export function ProgressBar({ share }: { share: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.done, { width: `${100 * Math.min(1, share)}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { height: 8, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.sheet },
  done: { height: '100%', backgroundColor: colors.scenic },
}));
