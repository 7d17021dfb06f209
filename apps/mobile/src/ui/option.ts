import type { Glyph } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

export const toggled = <Value>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
