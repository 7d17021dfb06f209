import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import { size } from '../theme/tokens';
import type { SliderTrackProps } from './sliderProps';

export function SliderTrack({ label, valueText, value, min, max, step, onChange }: SliderTrackProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.ink}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.ink}
      style={{ height: size.target }}
    />
  );
}
