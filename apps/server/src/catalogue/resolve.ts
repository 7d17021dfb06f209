import { wordsOf } from '@scenic/core/places/words';
import type { CuratedRoute } from '@scenic/core/routes/curated';
import type { Directions } from '@scenic/core/routing/directions';
import {
  type Arrival,
  bothWays,
  type Departure,
  describePlan,
  drivenM,
  type Leg,
  type Path,
  type Pathfinder,
  pathLengthM,
  type Query,
  type RoadGraph,
  type RoadPoint,
  textAt,
  Trip,
} from '@scenic/router';

export type Resolution =
  | { status: 'resolved'; directions: Directions }
  | { status: 'mapNotInstalled' }
  | { status: 'heldBack'; because: string };

type Outline = Pick<CuratedRoute, 'anchors' | 'roads' | 'lengthKm'>;

/** An anchor may be this far from its road. With no road at all in reach, it lies outside the map. */
const ANCHOR_REACH_M = 750;
/** An anchor may mean any named road this much further off than the nearest: the other carriageway, say. */
const CHOICE_M = 50;
const COST_PER_M_OFF = 0.2;
/** How much dearer than the best a way to an anchor may be, and still turn out to be the right one. */
const KEEP_WITHIN_COST = 300;
/** A tenth for the estimate, and more for the ends: among hairpins, an anchor a little off is a long drive off. */
const lengthToleranceKm = (lengthKm: number) => 0.1 * lengthKm + Math.min(2, 0.2 * lengthKm);
/** Junctions and village streets often bear another name, or none. */
const MIN_SHARE_ON_NAMED_ROADS = 0.8;
/** Other roads count this many times their driving time on top, so that no tunnel or bypass draws the line away. */
const OTHER_ROAD_PENALTY = 8;

/** `CS 600`, `CS-600` and `cs600` are one road. */
const roadKey = (label: string) => wordsOf(label).join('');

function onRoads(graph: RoadGraph, roads: string[]): (segment: number) => boolean {
  const keys = new Set(roads.map(roadKey));
  const verdicts = new Map<number, boolean>();
  function namesOne(text: number): boolean {
    if (!verdicts.has(text)) {
      const whole = textAt(graph, text) ?? '';
      verdicts.set(
        text,
        [whole, ...whole.split(/[;/]| - /)].some((label) => keys.has(roadKey(label))),
      );
    }
    return verdicts.get(text)!;
  }
  return (segment) => namesOne(graph.segmentRef[segment]) || namesOne(graph.segmentName[segment]);
}

function misfitOf(
  graph: RoadGraph,
  path: Path,
  { lengthKm }: Outline,
  isNamed: (segment: number) => boolean,
): string | undefined {
  const drivenKm = pathLengthM(graph, path) / 1000;
  if (Math.abs(drivenKm - lengthKm) > lengthToleranceKm(lengthKm)) {
    return `it is ${drivenKm.toFixed(1)} km long on this map, not about ${lengthKm} km`;
  }
  let namedM = 0;
  for (const leg of path.legs) {
    leg.edges.forEach((edge, index) => (namedM += isNamed(edge >> 1) ? drivenM(graph, leg, index) : 0));
  }
  const share = namedM / 1000 / drivenKm;
  return share < MIN_SHARE_ON_NAMED_ROADS
    ? `only ${Math.round(share * 100)}% of it follows the roads that it names`
    : undefined;
}

interface Way {
  legs: Leg[];
  points: RoadPoint[];
}

/** Each place in both directions of travel. Being further from the anchor costs more than the driving that it saves. */
function placesToPass(graph: RoadGraph, choices: RoadPoint[]): (Arrival & { point: RoadPoint })[] {
  return choices.flatMap((point) =>
    bothWays(graph, point).map((way) => ({ ...way, point, cost: point.offM * COST_PER_M_OFF })),
  );
}

/** The cheapest way past one choice for each anchor that never turns round, or the anchor that it cannot reach. */
function wayThrough(
  finder: Pathfinder,
  rules: Pick<Query, 'trip' | 'extraCost'>,
  choices: RoadPoint[][],
): Way | number {
  const starts = placesToPass(finder.graph, choices[0]);
  let from: Departure[] = starts;
  let ways: Way[] = starts.map(({ point }) => ({ legs: [], points: [point] }));
  for (let anchor = 1; anchor < choices.length; anchor++) {
    const to = placesToPass(finder.graph, choices[anchor]);
    const found = finder.find({ ...rules, profile: 'fastest', from, to, slack: KEEP_WITHIN_COST });
    if (found.length === 0) return anchor;
    ways = found.map(({ departure, arrival, leg }) => ({
      legs: [...ways[departure].legs, leg],
      points: [...ways[departure].points, to[arrival].point],
    }));
    from = found;
  }
  return ways[0];
}

/** Lays a curated route on the map, along the roads that it names. A line that does not fit is never given. */
export function resolveRoute(finder: Pathfinder, route: Outline): Resolution {
  const { graph } = finder;
  const { anchors, roads } = route;
  if (anchors.some((anchor) => finder.index.near(anchor, ANCHOR_REACH_M).length === 0))
    return { status: 'mapNotInstalled' };

  const isNamed = onRoads(graph, roads);
  const choices = anchors.map((anchor) =>
    finder.index
      .near(anchor, ANCHOR_REACH_M, isNamed)
      .filter(({ offM }, _, [nearest]) => offM <= nearest.offM + CHOICE_M),
  );
  const astray = choices.findIndex((points) => points.length === 0);
  if (astray >= 0) {
    return {
      status: 'heldBack',
      because: `anchor ${astray + 1} is not within ${ANCHOR_REACH_M} m of ${roads.join(' or ')}`,
    };
  }

  // Without a date, so that a pass resolves in winter too. Each drive is checked against its own day.
  const trip = new Trip(graph, {}, null);
  const extraCost = (edge: number) => (isNamed(edge >> 1) ? 0 : OTHER_ROAD_PENALTY * graph.edgeDurationS[edge]);
  const way = wayThrough(finder, { trip, extraCost }, choices);
  if (typeof way === 'number') return { status: 'heldBack', because: `no road leads on to anchor ${way + 1}` };

  const { points, ...path } = way;
  const because = misfitOf(graph, path, route, isNamed);
  if (because) return { status: 'heldBack', because };
  const waypoints = points.map(({ lat, lng }, index) => {
    const isBetween = index > 0 && index < points.length - 1;
    return { lat, lng, name: anchors[index].name, ...(isBetween && { shaping: true }) };
  });
  return { status: 'resolved', directions: describePlan({ trip, waypoints, points, path, notices: [] }) };
}
