import type { CSSProperties, ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import type { SliderTrackProps } from './sliderProps';

/** The browser's own slider, which the keyboard can move. Its parts are styled in `public/index.html`. */
export function SliderTrack({ label, valueText, onChange, ...range }: SliderTrackProps): ReactNode {
  const { colors } = useTheme();
  const filled = `${(100 * (range.value - range.min)) / (range.max - range.min)}%`;
  const parts = {
    '--thumb': colors.ink,
    '--track': `linear-gradient(to right, ${colors.ink} ${filled}, ${colors.outline} ${filled})`,
  };
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={parts as CSSProperties}
    />
  );
}
