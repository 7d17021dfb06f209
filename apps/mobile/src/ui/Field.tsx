import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="small" face="semibold">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon icon={CircleAlert} color="accent" size={18} />
          <Text variant="small" color="accent" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        hint !== undefined && (
          <Text variant="small" color="inkSoft">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
