import { LANDMARK_KINDS, type LandmarkKind } from '@scenic/router';
import type { Tags } from '../../osm/types';

export function landmarkKindOf(tags: Tags): LandmarkKind | undefined {
  if (tags.mountain_pass === 'yes' || (tags.natural === 'saddle' && tags.name)) return 'pass';
  if (tags.tourism === 'viewpoint') return 'viewpoint';
  if (tags.amenity === 'fuel') return tags.access === 'private' || tags.access === 'no' ? undefined : 'fuel';
  return tags.place && tags.name ? LANDMARK_KINDS.find((kind) => kind === tags.place) : undefined;
}

/** `2408`, `1,980 m` and `1980.5` are heights; feet and words are left out. */
export function statedHeightM({ ele = '' }: Tags): number | undefined {
  const figure = /^(-?\d{1,4})(?:[.,]\d+)? ?m?$/.exec(ele.replace(/^(\d)[.,'](\d{3})\b/, '$1$2'));
  return figure ? Number(figure[1]) : undefined;
}
