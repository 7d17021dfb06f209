import { type Directions, ELEVATION_STEP_M } from '@scenic/core/routing/directions';

/** More than a screen has pixels for. */
const MAX_POINTS = 400;
/** A plain must look like one, so the chart never spans less height than this. */
const MIN_SPAN_M = 120;

export type ProfilePoint = { atM: number; heightM: number | null };

export interface Profile {
  points: ProfilePoint[];
  lengthM: number;
  lowestM: number;
  highestM: number;
  /** The heights at the chart's bottom and top. */
  floorM: number;
  ceilingM: number;
}

/** Null where no height is known. */
export function profileOf({ elevation }: Pick<Directions, 'elevation'>): Profile | null {
  const known = elevation.filter((height) => height !== null);
  if (known.length < 2) return null;
  const lowestM = known.reduce((a, b) => Math.min(a, b));
  const highestM = known.reduce((a, b) => Math.max(a, b));
  const spanM = Math.max(MIN_SPAN_M, highestM - lowestM);

  const last = elevation.length - 1;
  const count = Math.min(elevation.length, MAX_POINTS);
  const points = Array.from({ length: count }, (_, i) => {
    const sample = Math.round((i * last) / (count - 1));
    return { atM: sample * ELEVATION_STEP_M, heightM: elevation[sample] };
  });
  return {
    points,
    lengthM: last * ELEVATION_STEP_M,
    lowestM,
    highestM,
    floorM: lowestM - spanM * 0.15,
    ceilingM: lowestM + spanM * 1.08,
  };
}

/** The height at a place, and the slope over the 400 m around it. */
export function readingAt(
  elevation: Directions['elevation'],
  atM: number,
): { heightM: number | null; slope: number | null } {
  const last = elevation.length - 1;
  const sample = Math.min(last, Math.max(0, Math.round(atM / ELEVATION_STEP_M)));
  const before = Math.max(0, sample - 2);
  const after = Math.min(last, sample + 2);
  const [fromM, toM] = [elevation[before], elevation[after]];
  const slope = fromM === null || toM === null ? null : (toM - fromM) / ((after - before) * ELEVATION_STEP_M);
  return { heightM: elevation[sample], slope };
}
