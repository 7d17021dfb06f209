import type { Directions } from '@scenic/core/routing/directions';
import { describePlan } from '../describe/describe';
import { edgeLengthM, latLngOnEdge } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { Trip } from '../rules/trip';
import { firstFault } from '../scenic/legality';
import { repeatedShare, spendOf } from '../scenic/stretches';
import type { Leg } from '../search/path';
import type { Pathfinder } from '../search/pathfinder';
import { projectOntoRoad } from '../search/segmentIndex';
import { growDrive } from './growDrive';
import { namesOf } from './names';
import { seedsOf } from './seeds';

export interface FoundDrive {
  /** From its name and district, so it outlives changes to the map that leave it the same drive. */
  readonly id: string;
  readonly name: string;
  readonly directions: Directions;
}

/** The mean score that a district's first drive needs, its second, and so on: flat country has a few, the Alps more. */
const LEAST_SCORES = [35, 40, 45, 55, 70, 90, 120, 150, 165, 175];
/** A second round gives a district with few drives, such as a city, some shorter ones. */
const ROUNDS = [
  { shortestM: 6000, mostDrives: LEAST_SCORES.length },
  { shortestM: 3000, mostDrives: 3 },
];
/** Once a district has a few drives, the next begins some way from them. */
const APART = { afterDrives: 3, byM: 1000 };
const MOST_TRIES_PER_DISTRICT = 24;
const LONGEST_SLUG = 50;

function idOf(name: string, district: number): string {
  // Either end may come first, and a name may have no Latin letter.
  const words = name.split(' – ').sort().join(' ');
  const slug =
    words
      .normalize('NFD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .match(/[a-z0-9]+/g) ?? [];
  const hash = [...words].reduce((sum, char) => (Math.imul(sum, 31) + char.codePointAt(0)!) >>> 0, district);
  return `found-${slug.join('-').slice(0, LONGEST_SLUG)}-${hash.toString(36)}`.replace(/-+/g, '-');
}

function meanScore(graph: RoadGraph, leg: Leg): number {
  const sum = leg.edges.reduce((total, edge) => total + graph.segmentScore[edge >> 1] * edgeLengthM(graph, edge), 0);
  return sum / spendOf(graph, [leg], 'metres');
}

function directionsOf(trip: Trip, leg: Leg): Directions {
  const { graph } = trip;
  const ends = [leg.edges[0], leg.edges.at(-1)!];
  const waypoints = [leg.startM, leg.endM].map((atM, i) => latLngOnEdge(graph, ends[i], atM));
  const points = waypoints.map((waypoint, i) => projectOntoRoad(graph, ends[i] >> 1, waypoint));
  return describePlan({ trip, waypoints, points, path: { legs: [leg] }, notices: [] });
}

/** The best drives of each district, best first. No two share a road. Passes count, whatever the season. */
export function foundDrives(finder: Pathfinder): FoundDrive[] {
  const { graph } = finder;
  const trip = new Trip(graph, {}, null);
  const taken = new Set<number>();
  const usedNames = new Set<string>();
  const driveCounts = new Map<number, number>();
  const drives = new Map<string, FoundDrive & { worth: number }>();
  const seeds = seedsOf(trip);
  for (const { shortestM, mostDrives } of ROUNDS) {
    const tries = new Map<number, number>();
    for (const { segment, district } of seeds) {
      const [count, tried] = [driveCounts.get(district) ?? 0, tries.get(district) ?? 0];
      if (count >= mostDrives || tried === MOST_TRIES_PER_DISTRICT) continue;
      const apartM = count < APART.afterDrives ? 1 : APART.byM;
      if (finder.index.near(latLngOnEdge(graph, 2 * segment, 0), apartM, (other) => taken.has(other)).length > 0)
        continue;
      tries.set(district, tried + 1);
      const leg = growDrive(finder, trip, segment, taken);
      if (!leg || repeatedShare(graph, leg) > 0 || firstFault(trip, [leg])) continue;
      const [lengthM, score] = [spendOf(graph, [leg], 'metres'), meanScore(graph, leg)];
      if (lengthM < shortestM || score < LEAST_SCORES[count]) continue;

      const directions = directionsOf(trip, leg);
      const names = namesOf(finder, leg.edges, directions);
      const id = names.map((name) => idOf(name, district)).find((candidate) => !drives.has(candidate));
      if (!id) continue;
      const name = names.find((candidate) => !usedNames.has(candidate)) ?? names[0];
      usedNames.add(name);
      drives.set(id, { id, name, directions, worth: score * lengthM ** 0.25 });
      driveCounts.set(district, count + 1);
      for (const edge of leg.edges) taken.add(edge >> 1);
    }
  }
  return [...drives.values()].sort((a, b) => b.worth - a.worth).map(({ worth, ...drive }) => drive);
}
