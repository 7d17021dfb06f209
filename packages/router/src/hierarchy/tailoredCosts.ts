import type { RoadGraph } from '../graph/roadGraph';
import type { Trip } from '../rules/trip';
import { profileCosts, type ProfileCosts, type ProfileName } from '../search/profiles';
import { customise } from './customise';

/** Each takes 40 bytes a junction, in every thread. */
const KEPT = 2;

const keyOf = (profile: ProfileName, { vehicle, avoid }: Trip): string =>
  [profile, vehicle, ...[...new Set(avoid)].sort()].join();

/**
 * The stored bounds take motorways, tolls and ferries for granted, which leaves a long trip that avoids them to search
 * half the map. Such a trip gets a bound of its own, and the last few are kept.
 */
export class TailoredCosts {
  private readonly kept = new Map<string, ProfileCosts>();

  constructor(private readonly graph: RoadGraph) {}

  /** The best that is at hand. */
  costsFor(profile: ProfileName, trip: Trip): ProfileCosts {
    return (trip.avoid.length > 0 && this.kept.get(keyOf(profile, trip))) || profileCosts(this.graph, profile);
  }

  canTailor(profile: ProfileName, trip: Trip): boolean {
    return trip.avoid.length > 0 && !this.kept.has(keyOf(profile, trip));
  }

  tailor(profile: ProfileName, trip: Trip): void {
    const { graph, kept } = this;
    const [oldest] = kept.keys();
    if (kept.size === KEPT) kept.delete(oldest);
    kept.set(keyOf(profile, trip), customise(graph, [trip.onBestDay()], profileCosts(graph, profile).edgeCost));
  }
}
