import type { CarPosition } from '@scenic/core/convoy/contract';
import { placeOnLine } from '@scenic/core/convoy/convoy';
import type { LatLng } from '@scenic/core/geo/latLng';
import type { MeasuredLine } from '@scenic/core/geo/line';
import { distanceM } from '@scenic/core/geo/measure';
import { type NavState, placeOf, shownAlongM, speedMps } from '@scenic/navigation';

/** More than GPS wanders at a standstill. */
const MOVED_M = 30;
const MAX_SPEED_MPS = 100;

/** Follows this car along the club's line, which after a reroute or a detour is not the line that it is guided on. */
export class OwnPosition {
  private standing: { at: LatLng; sinceMs: number } | undefined;

  constructor(private readonly line: MeasuredLine) {}

  read(nav: NavState, nowMs: number): CarPosition | null {
    if (!nav.motion.fix) return null;
    const { lat, lng } = placeOf(nav);
    const at = { lat, lng };
    if (!this.standing || distanceM(this.standing.at, at) > MOVED_M) this.standing = { at, sinceMs: nowMs };
    // Both lines end alike, so what is left of the one tells where to look on the other.
    const expectedM = this.line.lengthM - (nav.route.line.lengthM - shownAlongM(nav));
    return {
      ...at,
      alongM: placeOnLine(this.line, at, expectedM),
      speedMps: Math.min(MAX_SPEED_MPS, speedMps(nav) ?? 0),
      stillS: Math.max(0, nowMs - this.standing.sinceMs) / 1000,
    };
  }
}
