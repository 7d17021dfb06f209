import { RoadClass } from '../graph/attributes';
import { edgeLengthM } from '../graph/edges';
import type { Trip } from '../rules/trip';
import { joinStretches, spendOf } from '../scenic/stretches';
import { Taste } from '../scenic/taste';
import type { Leg } from '../search/path';
import type { Pathfinder } from '../search/pathfinder';
import { NO_BOUND } from '../search/query';
import { settlementsOn } from './names';
import { isDrivingRoad } from './seeds';

const HALF = { longestM: 18_000, mostCost: 2600 };
/** A drive goes on while its roads score a share of where it began: a lower one if it would otherwise be brief. */
const PAR_SHARE = { choosy: 0.68, lenient: 0.42 };
/** However modest its beginning, a drive does not go on along ordinary main roads. */
const LEAST_PAR = 34;
const BRIEF_M = 9000;
const COST_PER_TURN_JOY = -0.7;
/** In metres of road at par: what it is worth to end in a place or on a main road, and what a turn or a street costs. */
const WORTH_M = { endInPlace: 1200, endOnMainRoad: 300, perTurnJoy: 8, perBackStreetM: -2 };
/** A drive does not cross a long dull stretch to get to another good road: that is another drive. */
const MOST_SETBACK_M = 2000;

function growAtPar(
  finder: Pathfinder,
  trip: Trip,
  seed: number,
  taken: ReadonlySet<number>,
  par: number,
): Leg | undefined {
  const { graph, search } = finder;
  const taste = new Taste(graph, {}, 'journey');

  const driven = new Set([seed]);
  const extraCost = (edge: number, from: number) =>
    edge !== (from ^ 1) && isDrivingRoad(trip, edge) && !taken.has(edge >> 1) && !driven.has(edge >> 1)
      ? COST_PER_TURN_JOY * taste.ofTurn(from, edge)
      : Infinity;
  const endOf = (edge: number) => ({ edge, atM: edgeLengthM(graph, edge) });

  /** Of all the pleasant ways on from an edge, the one that gathers the most above par. */
  function bestWayOn(first: number): number[] {
    search.begin(
      { trip, profile: 'scenic', from: [endOf(first)], to: [], extraCost, maxCost: HALF.mostCost },
      NO_BOUND,
    );
    search.advance();
    const { labels } = search;
    const [lengthM, worthM, peakM] = Array.from({ length: 3 }, () => new Float32Array(labels.count));
    const hasBeenAt = new Set<number>();
    let [best, bestM] = [0, 0];
    const inOrder = Array.from(lengthM.keys()).sort((a, b) => labels.cost[a] - labels.cost[b]);
    for (const label of inOrder) {
      const [edge, parent] = [labels.edge[label], labels.parent[label]];
      const segment = edge >> 1;
      // The second way to a junction could be a circle, so it and all that follow it count as too long.
      const isFirstHere = !hasBeenAt.has(graph.edgeToNode[edge]);
      hasBeenAt.add(graph.edgeToNode[edge]);
      if (parent < 0) continue;
      lengthM[label] = isFirstHere ? lengthM[parent] + edgeLengthM(graph, edge) : Infinity;
      if (lengthM[label] > HALF.longestM) continue;
      const perM =
        graph.segmentClass[segment] === RoadClass.residential
          ? WORTH_M.perBackStreetM
          : graph.segmentScore[segment] / par - 1;
      worthM[label] =
        worthM[parent] + perM * edgeLengthM(graph, edge) + WORTH_M.perTurnJoy * taste.ofTurn(labels.edge[parent], edge);
      peakM[label] = Math.max(peakM[parent], worthM[label]);
      if (peakM[label] - worthM[label] > MOST_SETBACK_M) lengthM[label] = Infinity;
      const endM =
        (settlementsOn(graph, segment).length > 0 ? WORTH_M.endInPlace : 0) +
        (graph.segmentClass[segment] <= RoadClass.secondary ? WORTH_M.endOnMainRoad : 0);
      if (worthM[label] + endM > bestM) [best, bestM] = [label, worthM[label] + endM];
    }
    return search.wayTo(best).edges;
  }

  const onward = bestWayOn(2 * seed);
  for (const edge of onward) driven.add(edge >> 1);
  const backward = bestWayOn(2 * seed + 1).filter((edge) => isDrivingRoad(trip, edge ^ 1));
  // The way back was found in the wrong direction, so it is searched again as it will be driven.
  driven.delete(seed);
  const from = [{ edge: backward.at(-1)! ^ 1, atM: 0 }];
  const [toSeed] = finder.find({
    trip,
    profile: 'scenic',
    from,
    to: [endOf(2 * seed)],
    extraCost,
    maxCost: 2 * HALF.mostCost,
  });
  return toSeed && joinStretches([toSeed.leg, { edges: onward, startM: 0, endM: endOf(onward.at(-1)!).atM }]);
}

/** The best drive through a segment, on roads that no other drive has taken. */
export function growDrive(finder: Pathfinder, trip: Trip, seed: number, taken: ReadonlySet<number>): Leg | undefined {
  const score = finder.graph.segmentScore[seed];
  const drive = growAtPar(finder, trip, seed, taken, Math.max(LEAST_PAR, PAR_SHARE.choosy * score));
  if (drive && spendOf(finder.graph, [drive], 'metres') >= BRIEF_M) return drive;
  return growAtPar(finder, trip, seed, taken, Math.max(LEAST_PAR, PAR_SHARE.lenient * score));
}
