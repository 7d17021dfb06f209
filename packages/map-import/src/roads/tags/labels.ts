import type { Tags } from '../../osm/types';

const MAX_LABEL_CHARS = 255;

const tidy = (text = ''): string =>
  text
    .slice(0, MAX_LABEL_CHARS)
    .replace(/\s*;\s*/g, ';')
    .trim();

export const nameOf = (tags: Tags): string => tidy(tags.name);

/** In the order of `LABELS`. A plain `destination` is the sign for the direction in which the way may be driven. */
export function labelsOf(tags: Tags): string[] {
  const [ahead, behind] = tags.oneway === '-1' ? [false, true] : [true, false];
  const signed = (key: string) => [
    tags[`${key}:forward`] ?? (ahead ? tags[key] : undefined),
    tags[`${key}:backward`] ?? (behind ? tags[key] : undefined),
  ];
  return [tags.name, tags.ref, ...signed('destination'), ...signed('destination:ref')].map((text) => tidy(text));
}

/** The signs take two places each: along the way, then against it. */
export const LABELS = { name: 0, ref: 1, destinations: 2, destinationRef: 4, count: 6 } as const;
