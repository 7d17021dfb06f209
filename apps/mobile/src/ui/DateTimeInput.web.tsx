import type { ReactNode } from 'react';
import { wallClockOf } from '../i18n/wallClock';
import { useTheme } from '../theme/theme';
import { font, radius, size, space, typeScale } from '../theme/tokens';
import type { DateTimeInputProps } from './dateTimeProps';

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      required
      min={wallClockOf(new Date())}
      max="2099-12-31T23:59"
      // Left to the browser, since a date passes through invalid ones while it is typed.
      defaultValue={wallClockOf(value)}
      onChange={({ target }) => target.validity.valid && onChange(new Date(target.value))}
      style={{
        minHeight: size.target,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.plate,
        background: colors.sheet,
        color: colors.ink,
        fontFamily: font.regular,
        fontSize: typeScale.body.fontSize,
      }}
    />
  );
}
