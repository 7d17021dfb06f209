import type { LatLng } from '../geo/latLng';
import { type MeasuredLine, nearestOnLine } from '../geo/line';
import { distanceM } from '../geo/measure';
import type { Car, RegroupPoint } from './contract';

const ON_LINE_WITHIN_M = 80;
/** The stretch around where the car is expected comes first, since a loop passes some places twice. */
const SEARCH_WINDOWS_M = [100, 2000, Infinity];

/** A gap must close well below the one that opened it, or a car on the edge would be announced again and again. */
const GAP_M = { behind: 2000, caughtUp: 1200, leftStanding: 500 };
/** Longer than a red light. */
const STOPPED_AFTER_S = 90;
const AGE_S = { projected: 25, stale: 45, lost: 240 };
const AT_HALT_WITHIN_M = 300;

type Trouble = 'stopped' | 'behind' | 'offRoute' | 'lost';

export interface PlacedCar extends Car {
  /** To the car in front. Null for the first, and off the line. */
  gapM: number | null;
  isStale: boolean;
  trouble: Trouble | null;
}

interface ConvoyScene {
  cars: readonly Car[];
  lengthM: number;
  regroup: RegroupPoint | null;
}

export function placeOnLine(line: MeasuredLine, position: LatLng, expectedM: number): number | null {
  const aroundM = Math.min(line.lengthM, Math.max(0, expectedM));
  for (const windowM of SEARCH_WINDOWS_M) {
    const { alongM, offM } = nearestOnLine(
      line,
      position,
      Math.max(0, aroundM - windowM),
      Math.min(line.lengthM, aroundM + windowM),
    );
    if (offM <= ON_LINE_WITHIN_M) return alongM;
  }
  return null;
}

export const isAtRegroup = (car: LatLng, regroup: RegroupPoint): boolean => distanceM(car, regroup) <= AT_HALT_WITHIN_M;

/** Reports differ in age by up to ten seconds, which at speed is more than the gap between two cars. */
const projected = (car: Car, lengthM: number): Car =>
  car.alongM === null
    ? car
    : { ...car, alongM: Math.min(lengthM, car.alongM + car.speedMps * Math.min(car.ageS, AGE_S.projected)) };

function troubleOf(
  car: Car,
  ahead: Car | undefined,
  before: PlacedCar | undefined,
  { lengthM, regroup }: ConvoyScene,
): Trouble | null {
  const hasHalted = (regroup && isAtRegroup(car, regroup)) || (car.alongM ?? 0) >= lengthM - AT_HALT_WITHIN_M;
  if (hasHalted) return null;
  if (car.ageS > AGE_S.lost) return 'lost';
  // In a tunnel nothing is known, of this car or of the gap to it.
  if (car.ageS > AGE_S.stale || (ahead && ahead.ageS > AGE_S.stale && ahead.ageS <= AGE_S.lost)) {
    return before?.trouble ?? null;
  }
  if (car.alongM === null) {
    // A car that is still on its way to the meeting place has not left anything.
    return before && (before.alongM !== null || before.trouble === 'offRoute') ? 'offRoute' : null;
  }
  const gapM = (ahead?.alongM ?? car.alongM) - car.alongM;
  if (car.stillS >= STOPPED_AFTER_S && gapM > GAP_M.leftStanding) return 'stopped';
  return gapM > (before?.trouble === 'behind' ? GAP_M.caughtUp : GAP_M.behind) ? 'behind' : null;
}

/** The cars from the front of the convoy to its back, then those off the line. `before` is the last result. */
export function arrangeConvoy(scene: ConvoyScene, before: readonly PlacedCar[]): PlacedCar[] {
  const cars = scene.cars
    .map((car) => projected(car, scene.lengthM))
    .sort((a, b) => (b.alongM ?? -1) - (a.alongM ?? -1) || a.id.localeCompare(b.id));
  return cars.map((car, i) => {
    const ahead = car.alongM === null || i === 0 ? undefined : cars[i - 1];
    const earlier = before.find(({ id }) => id === car.id);
    return {
      ...car,
      gapM: ahead ? ahead.alongM! - car.alongM! : null,
      isStale: car.ageS > AGE_S.stale,
      trouble: troubleOf(car, ahead, earlier, scene),
    };
  });
}

/** The cars whose trouble has just begun. One that stopped is not announced again for being behind. */
export function newTroubles(before: readonly PlacedCar[], now: readonly PlacedCar[]): PlacedCar[] {
  return now.filter(({ id, trouble }) => {
    const earlier = before.find((car) => car.id === id)?.trouble ?? null;
    return trouble !== null && trouble !== earlier && !(trouble === 'behind' && earlier !== null);
  });
}
