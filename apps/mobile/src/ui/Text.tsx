import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { type ColorName, font, typeScale } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  /** Italic is for regions and water, as on a map. */
  face?: keyof typeof font;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', face, centered, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[variant].fontSize >= typeScale.title.fontSize ? 1.4 : 2}
      style={[
        styles.figures,
        styles[variant],
        { color: colors[color] },
        face && { fontFamily: font[face] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  figures: { fontVariant: ['lining-nums', 'tabular-nums'] },
  centered: { textAlign: 'center' },
});
