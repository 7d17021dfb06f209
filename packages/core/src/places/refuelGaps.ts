import type { Span } from '../routing/directions';
import type { PoiAlong, RefuelGap } from './place';

/** `stations` are in order along the line. */
export function refuelGaps(
  stations: readonly Pick<PoiAlong, 'placeId' | 'alongM'>[],
  { fromM, toM }: Span,
  longM: number,
): RefuelGap[] {
  return [{ placeId: null, alongM: fromM }, ...stations]
    .map(({ placeId, alongM }, i) => ({ fromM: alongM, toM: stations[i]?.alongM ?? toM, lastPlaceId: placeId }))
    .filter((gap) => gap.toM - gap.fromM >= longM);
}
