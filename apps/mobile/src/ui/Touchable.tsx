import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Rows and outlined controls take a wash when pressed; filled ones dim. */
  feedback?: 'wash' | 'dim';
}

export function Touchable({ style, feedback = 'wash', disabled, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles[feedback], disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  wash: { backgroundColor: colors.wash },
  dim: { opacity: 0.78 },
  disabled: { opacity: 0.45 },
}));
