import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';

export function Skeleton({ width = '100%', height }: { width?: DimensionValue; height: DimensionValue }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius.plate, backgroundColor: colors.wash }} />;
}

/** Holds the shapes of what is loading, and says so to a screen reader. */
export function Loading({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
      {children}
    </View>
  );
}

export function ListSkeleton({ rows = 3, pictureSize }: { rows?: number; pictureSize?: number }): ReactNode {
  return (
    <Loading>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row}>
          {pictureSize !== undefined && <Skeleton width={pictureSize} height={pictureSize} />}
          <View style={styles.lines}>
            <Skeleton width="72%" height={18} />
            <Skeleton width="45%" height={13} />
          </View>
        </View>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  loading: { gap: space.lg, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
