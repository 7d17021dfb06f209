import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Text } from './Text';

interface SectionProps {
  title: string;
  hint?: string;
  /** Between the children. Rows need none. */
  gap?: number;
  children?: ReactNode;
}

/** A legend label with a rule running on from it. */
export function Section({ title, hint, gap = 0, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="legend" style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      {hint !== undefined && (
        <Text variant="small" color="inkSoft">
          {hint}
        </Text>
      )}
      {children !== undefined && <View style={{ gap, paddingTop: gap / 2 }}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  section: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
}));
