import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** Decoration only: the control or the text beside it carries the name. */
export function Icon({ icon: Drawing, color = 'ink', size = 20, filled }: IconProps): ReactNode {
  const ink = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Drawing color={ink} fill={filled ? ink : 'none'} size={size} strokeWidth={1.75} />
    </View>
  );
}
