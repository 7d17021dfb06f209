import { armCount, RoadClass, type RoadGraph, SegmentFlag, turnBetweenDeg } from '@scenic/router';

const NONE = -1;
/** At a junction, a sharper change of direction than this is a turn into another road. */
const STRAIGHT_ON_DEG = { sameRoad: 75, otherRoad: 30 };
const PER_CLASS_DEG = 15;

/** Roundabouts, slip roads, driveways and ferries belong to no road: their curves are not bends. */
const isPartOfRoad = ({ segmentFlags }: RoadGraph, segment: number): boolean =>
  !(segmentFlags[segment] & (SegmentFlag.roundabout | SegmentFlag.link | SegmentFlag.driveway | SegmentFlag.ferry));

/** How badly two arms of a node fit together as one road; Infinity if they are two roads. */
function misfit(graph: RoadGraph, node: number, armA: number, armB: number): number {
  const { segmentClass, segmentName, segmentRef } = graph;
  const [a, b] = [armA >> 1, armB >> 1];
  if (!isPartOfRoad(graph, a) || !isPartOfRoad(graph, b)) return Infinity;
  const turnDeg = Math.abs(turnBetweenDeg(graph, armA ^ 1, armB));
  const isSameRoad =
    segmentClass[a] === segmentClass[b] &&
    (segmentRef[a] ? segmentRef[a] === segmentRef[b] : segmentName[a] === segmentName[b]);
  const limitDeg = isSameRoad ? STRAIGHT_ON_DEG.sameRoad : STRAIGHT_ON_DEG.otherRoad;
  if (turnDeg > limitDeg && armCount(graph, node) > 2) return Infinity;
  return turnDeg - limitDeg + PER_CLASS_DEG * Math.min(RoadClass.track, Math.max(segmentClass[a], segmentClass[b]));
}

/** For each edge, the one on which its road carries on. */
function continuations(graph: RoadGraph): Int32Array {
  const { nodeFirstArm, armEdge } = graph;
  const next = new Int32Array(graph.edgeToNode.length).fill(NONE);
  for (let node = 0; node < graph.nodeCount; node++) {
    const end = nodeFirstArm[node + 1];
    for (let pairs = armCount(graph, node) >> 1; pairs > 0; pairs--) {
      let [bestA, bestB, least] = [NONE, NONE, Infinity];
      for (let a = nodeFirstArm[node]; a < end; a++) {
        for (let b = a + 1; b < end && next[armEdge[a] ^ 1] === NONE; b++) {
          const value = next[armEdge[b] ^ 1] === NONE ? misfit(graph, node, armEdge[a], armEdge[b]) : Infinity;
          if (value < least) [bestA, bestB, least] = [armEdge[a], armEdge[b], value];
        }
      }
      if (least === Infinity) break;
      next[bestA ^ 1] = bestB;
      next[bestB ^ 1] = bestA;
    }
  }
  return next;
}

/** Each road as a driver would follow it across junctions, as its edges in order. Every segment is in just one. */
export function* wholeRoads(graph: RoadGraph): Generator<number[]> {
  const next = continuations(graph);
  const isTaken = new Uint8Array(graph.segmentCount);
  const follow = (from: number): number[] => {
    const edges: number[] = [];
    for (let edge = next[from]; edge !== NONE && !isTaken[edge >> 1]; edge = next[edge]) {
      isTaken[edge >> 1] = 1;
      edges.push(edge);
    }
    return edges;
  };
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (isTaken[segment] || !isPartOfRoad(graph, segment)) continue;
    isTaken[segment] = 1;
    const behind = follow(2 * segment + 1).map((edge) => edge ^ 1);
    yield behind.reverse().concat(2 * segment, follow(2 * segment));
  }
}

/** The points of a run of edges in order. The point where two edges meet is given once, from the earlier edge. */
export function pointsAlong({ segmentFirstPoint }: RoadGraph, edges: readonly number[]): number[] {
  const points: number[] = [];
  for (const edge of edges) {
    const first = segmentFirstPoint[edge >> 1];
    const last = segmentFirstPoint[(edge >> 1) + 1] - 1;
    for (let i = points.length === 0 ? 0 : 1; i <= last - first; i++) points.push(edge & 1 ? last - i : first + i);
  }
  return points;
}
