import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, space } from '../theme/tokens';
import { type Glyph, Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface Fact {
  icon: Glyph;
  color: ColorName;
  text: string;
}

export function FactLine({ icon, color, text }: Fact): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color} />
      </View>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
