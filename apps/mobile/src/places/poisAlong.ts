import type { PoiAlong, PoiCategory, RefuelCategory, RefuelGap } from '@scenic/core/places/place';

/** Less than this is a forecourt or a lay-by, not a detour. */
const NO_DETOUR_M = 100;
const NEXT_OF_EACH = 2;

export const categoriesFor = (refuel: RefuelCategory): PoiCategory[] => [
  refuel,
  'cafe',
  'restaurant',
  'viewpoint',
  'parking',
];

export const isOnRoute = ({ detourM }: PoiAlong): boolean => detourM < NO_DETOUR_M;

/** A loop lists a place once for each time that it passes. */
export const visitKey = ({ placeId, alongM }: PoiAlong): string => `${placeId} ${alongM}`;

/** The next few of each kind that are not known to be closed, so that a town's restaurants do not hide its fuel. */
export function nextOfEach(ahead: readonly PoiAlong[]): PoiAlong[] {
  const counts = new Map<PoiCategory, number>();
  return ahead.filter(({ category, openNow }) => {
    if (openNow === false) return false;
    counts.set(category, (counts.get(category) ?? 0) + 1);
    return counts.get(category)! <= NEXT_OF_EACH;
  });
}

export const gapAfter = (poi: PoiAlong, gaps: readonly RefuelGap[]): RefuelGap | undefined =>
  gaps.find(({ lastPlaceId, fromM }) => lastPlaceId === poi.placeId && fromM === poi.alongM);

export interface GapWarning {
  lengthM: number;
  /** Absent once the driver is inside the gap. */
  last?: PoiAlong;
}

/** The gap that the driver is in, or the next one if its last station is among those listed. */
export function gapWarning(
  ahead: readonly PoiAlong[],
  gaps: readonly RefuelGap[],
  alongM: number,
): GapWarning | undefined {
  const gap = gaps.find(({ toM }) => toM > alongM);
  if (!gap) return undefined;
  const last = ahead.find((poi) => gapAfter(poi, [gap]));
  if (last) return { lengthM: gap.toM - gap.fromM, last };
  return gap.fromM <= alongM ? { lengthM: gap.toM - alongM } : undefined;
}
