import type { StyleOptions } from '@scenic/basemap';

/** The URL templates of one build, under an origin. With an empty one they are paths. */
export function mapUrls(origin: string, buildKey: string, scheme: StyleOptions['scheme']): StyleOptions['urls'] {
  const base = `${origin}/map/${buildKey}`;
  return {
    tiles: `${base}/tiles/{z}/{x}/{y}.mvt`,
    terrain: `${base}/terrain/{z}/{x}/{y}.webp?scheme=${scheme}`,
    glyphs: `${base}/glyphs/{fontstack}/{range}.pbf`,
  };
}
