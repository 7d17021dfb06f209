import type { Fix } from '../geo/fix';
import type { LatLng } from '../geo/latLng';
import { distanceM, interpolate } from '../geo/measure';

/** Fixes that keep to a small circle for this long are a parked vehicle. The count bounds the work on odd input. */
const STAY = { forMs: 45_000, orFixes: 120, radiusM: 40, accuracies: 4, wandersInARow: 4 };
/** A step shorter than the receiver's error says more about the error than about the road. */
const MIN_STEP = { m: 12, accuracies: 2 };

/** How far the fixes from `first` on keep near their own centre. */
function clusterFrom(fixes: readonly Fix[], first: number): { centre: LatLng; last: number } {
  let [centre, last, count]: [LatLng, number, number] = [fixes[first], first, 1];
  for (let i = first + 1; i < fixes.length && i - last <= STAY.wandersInARow + 1; i++) {
    const radiusM = Math.max(STAY.radiusM, STAY.accuracies * fixes[i].accuracyM);
    const offM = distanceM(centre, fixes[i]);
    if (offM > 3 * radiusM) break;
    if (offM <= radiusM) [centre, last] = [interpolate(centre, fixes[i], 1 / ++count), i];
  }
  return { centre, last };
}

/** Each stay becomes one point, and steps within the noise are left out. The fixes are in time order. */
export function withoutJitter(fixes: readonly Fix[]): Fix[] {
  const points: Fix[] = [];
  for (let i = 0; i < fixes.length; i++) {
    const { centre, last } = clusterFrom(fixes, i);
    const isStay = fixes[last].atMs - fixes[i].atMs >= STAY.forMs || last - i >= STAY.orFixes;
    if (isStay) i = last;
    const point = isStay ? { ...fixes[i], lat: centre.lat, lng: centre.lng } : fixes[i];
    const minStepM = i === fixes.length - 1 ? 1 : Math.max(MIN_STEP.m, MIN_STEP.accuracies * point.accuracyM);
    if (points.length === 0 || distanceM(points[points.length - 1], point) >= minStepM) points.push(point);
  }
  return points;
}
