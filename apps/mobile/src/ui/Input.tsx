import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import { type Colors, font, radius, size, space, typeScale } from '../theme/tokens';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput>;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

/** The framed box that text and search fields share. */
export function Input({ label, invalid, before, after, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.inkSoft}
        selectionColor={colors.water}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {after}
    </View>
  );
}

export const fieldFrame = (colors: Colors): ViewStyle => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingHorizontal: space.md,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radius.plate,
  backgroundColor: colors.sheet,
});

const useStyles = makeStyles((colors) => ({
  frame: fieldFrame(colors),
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  invalid: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: font.regular,
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
  },
  multiline: { minHeight: 2 * size.target, paddingVertical: space.sm, textAlignVertical: 'top' },
}));
