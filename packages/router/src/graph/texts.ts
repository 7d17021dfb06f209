import type { RoadGraph } from './roadGraph';

/** Texts are stored as UTF-16, which every JavaScript engine reads without a decoder. The empty text is undefined. */
export function textAt({ textFirstUnit, textUnits }: RoadGraph, text: number): string | undefined {
  if (text === 0) return undefined;
  let result = '';
  for (let unit = textFirstUnit[text]; unit < textFirstUnit[text + 1]; unit++) {
    result += String.fromCharCode(textUnits[unit]);
  }
  return result;
}
