import { distanceM } from '@scenic/core/geo/measure';
import { seededRandom } from '@scenic/core/random';
import type { RoutingOptions } from '@scenic/core/routing/options';
import {
  BANNED,
  bothWays,
  edgeLengthM,
  HierarchyBound,
  NO_BOUND,
  nodeLatLng,
  pathDurationS,
  Pathfinder,
  PROFILE_NAMES,
  profileCosts,
  type Query,
  type RoadGraph,
  Trip,
  turnTimeS,
  uTurnCost,
} from '@scenic/router';
import { describe, expect, test } from 'vitest';
import { memorySource } from '../osm/memorySource';
import { importRoads } from '../testing/importRoads';
import { randomTown } from '../testing/randomTown';

const SEEDS = [1, 2, 3, 4, 5, 6];
const TRIPS: RoutingOptions[] = [
  { departAt: '2027-07-14T10:00' },
  { departAt: '2027-01-17T10:00', vehicle: 'motorcycle' },
  { departAt: '2027-01-14T10:00', avoid: ['motorways', 'tolls'] },
  { departAt: '2027-07-18T10:00', avoid: ['tolls'], vehicle: 'motorcycle' },
];

const armsOf = (graph: RoadGraph, node: number) =>
  graph.armEdge.subarray(graph.nodeFirstArm[node], graph.nodeFirstArm[node + 1]);

/** Plain Dijkstra, with no bound, heap or reused memory. The towns' closures last whole days, so time is left out. */
function dijkstraCost({ trip, profile, from, to }: Query): number {
  const { graph } = trip;
  const { edgeCost } = profileCosts(graph, profile);
  const open: { state: number; edge: number; cost: number }[] = [];
  const done = new Set<number>();
  let best = Infinity;
  const drive = (state: number, edge: number, fromM: number, cost: number) => {
    const perM = (edgeCost[edge] * trip.runningFactor(edge, 0)) / edgeLengthM(graph, edge);
    if (state === BANNED || cost + perM === Infinity) return;
    const arrival = to.find((end) => end.edge === edge && end.atM >= fromM);
    if (arrival) best = Math.min(best, cost + perM * (arrival.atM - fromM));
    open.push({ state, edge, cost: cost + perM * (edgeLengthM(graph, edge) - fromM) });
  };
  for (const { edge, atM } of from) drive(edge, edge, atM, 0);
  while (open.length > 0) {
    const { state, edge, cost } = open.sort((a, b) => b.cost - a.cost).pop()!;
    if (done.has(state) || cost > best) continue;
    done.add(state);
    for (const next of armsOf(graph, graph.edgeToNode[edge])) {
      const turnCost = turnTimeS(graph, edge, next) + (next === (edge ^ 1) ? uTurnCost(graph, edge) : 0);
      drive(trip.nextState(state, next, 0), next, 0, cost + turnCost + trip.entryCost(next, 0));
    }
  }
  return best;
}

/** Bounds are stored in single precision. */
const expectSameCost = (cost: number, expected: number) =>
  expect(cost === expected || Math.abs(cost / expected - 1) < 1e-5, `${cost} against ${expected}`).toBe(true);

describe.each(SEEDS)('in the random town of seed %i', (seed) => {
  const town = randomTown(seed, 12);
  const graph = importRoads([memorySource(town)]);
  const finder = new Pathfinder(graph);
  const random = seededRandom(seed);
  const somewhere = () => {
    const segment = Math.floor(random() * graph.segmentCount);
    const alongM = random() * graph.segmentLengthM[segment];
    return bothWays(graph, { segment, alongM, lat: 0, lng: 0, offM: 0, bearingDeg: 0 });
  };
  const queries = Array.from({ length: 60 }, (_, i): Query => ({
    trip: Trip.from(graph, TRIPS[i % TRIPS.length], 0),
    profile: PROFILE_NAMES[Math.floor(i / TRIPS.length) % PROFILE_NAMES.length],
    from: somewhere(),
    to: somewhere(),
  }));

  test('every kind of search costs the same as plain Dijkstra', () => {
    const impatient = new Pathfinder(graph, 1);
    let routed = 0;
    for (const query of queries) {
      const expected = dijkstraCost(query);
      if (expected < Infinity) routed++;
      expectSameCost(finder.find(query)[0]?.cost ?? Infinity, expected);
      expectSameCost(impatient.find(query)[0]?.cost ?? Infinity, expected);
      finder.search.begin(query, NO_BOUND);
      while (!finder.search.advance(7));
      expectSameCost(finder.search.results()[0]?.cost ?? Infinity, expected);
    }
    expect(routed).toBeGreaterThan(queries.length / 2);
  });

  test('a route is joined up, takes the time that the search found, and drives no banned run of roads', () => {
    const idOf = (node: number) => town.nodes.find((osm) => distanceM(osm, nodeLatLng(graph, node)) < 1)!.id;
    for (const { leg, elapsedS } of queries.flatMap((query) => finder.find(query))) {
      const nodes = [graph.edgeToNode[leg.edges[0] ^ 1], ...leg.edges.map((edge) => graph.edgeToNode[edge])];
      expect(leg.edges.map((edge) => graph.edgeToNode[edge ^ 1])).toEqual(nodes.slice(0, -1));
      expect(pathDurationS(graph, { legs: [leg] })).toBeCloseTo(elapsedS);
      const driven = `,${nodes.map(idOf)},`;
      expect(town.bannedRuns.filter((run) => driven.includes(`,${run},`))).toEqual([]);
    }
  });

  test('the hierarchy gives exact costs between junctions, in both directions', () => {
    const { edgeCost } = profileCosts(graph, 'fastest');
    const trips = [new Trip(graph, { vehicle: 'car' }, null), new Trip(graph, { vehicle: 'motorcycle' }, null)];
    const source = Math.floor(random() * graph.nodeCount);
    const cost = new Float64Array(graph.nodeCount).fill(Infinity).fill(0, source, source + 1);
    for (let round = 0; round < graph.nodeCount; round++) {
      graph.edgeToNode.forEach((to, edge) => {
        const through = trips.map((trip) => cost[graph.edgeToNode[edge ^ 1]] + trip.costOf(edge, edgeCost[edge], 0));
        cost[to] = Math.min(cost[to], ...through);
      });
    }
    const away = new HierarchyBound(graph).awayFrom('fastest', [{ node: source, cost: 0 }]);
    const toward = new HierarchyBound(graph);
    cost.forEach((expected, node) => {
      expectSameCost(away.costAt(node), expected);
      expectSameCost(toward.toward('fastest', [{ node, cost: 0 }]).costAt(source), expected);
    });
  });
});

test('a long trip, whose search leans on its bound, costs at most 1% more than the best', () => {
  const graph = importRoads([memorySource(randomTown(7, 14, 8000))]);
  const finder = new Pathfinder(graph);
  const [west, south, east, north] = graph.bounds;
  const endAt = (share: number, lng: number) => {
    const point = finder.index.near({ lat: south + share * (north - south), lng }, 20_000)[0];
    return bothWays(graph, point);
  };
  const excesses = [0.1, 0.3, 0.5, 0.7, 0.9].flatMap((share) => {
    const trip = Trip.from(graph, TRIPS[0], 0);
    const query: Query = { trip, profile: 'fastest', from: endAt(share, west), to: endAt(1 - share, east) };
    return finder.find(query).map(({ cost }) => cost / dijkstraCost(query) - 1);
  });
  expect(excesses.length).toBeGreaterThan(2);
  expect(Math.max(...excesses)).toBeLessThan(0.01);
});
