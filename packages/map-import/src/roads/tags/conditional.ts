import { parseTimes, type Times } from './periods';

export interface Conditional extends Times {
  readonly value: string;
}

/** OSM keeps values to 255 characters; a longer one comes from a broken file. */
const MAX_VALUE_CHARS = 1000;

/** Reads `no @ (Nov-Apr); destination @ (Sa; Su)`, leaving out the parts that do not depend on time alone. */
export function parseConditional(text: string | undefined): Conditional[] {
  if (!text || text.length > MAX_VALUE_CHARS) return [];
  // Mappers often leave out the brackets, so a part ends only where the next `value @` begins.
  return text.split(/;(?=[^;@()]*@)/).flatMap((part) => {
    const [value, condition = ''] = part.split('@');
    const times = parseTimes(condition);
    return times ? [{ value: value.trim(), ...times }] : [];
  });
}
