import type { DrivingStyle, RoadType, RoutingOptions } from '@scenic/core/routing/options';
import { RoadClass, SegmentFlag } from '../graph/attributes';
import { armCount, isOneWay, turnBetweenDeg } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { FULL_SHARE, ROAD_TYPE_BIT } from '../graph/scenery';
import { drivenM, type Leg } from '../search/path';

/** Joy is counted in metres of good bend. These are what a metre of each thing adds or takes away. */
interface Weights {
  readonly bend: number;
  readonly views: number;
  /** Of the bends beyond `EASY_TWIST`, which are work. */
  readonly hardBend: number;
  readonly narrowLane: number;
  /** For each instruction. A detour has two or more and must be worth them, which keeps out wiggles. */
  readonly turn: number;
}

const WEIGHTS: Record<DrivingStyle | 'unstated', Weights> = {
  spirited: { bend: 1, views: 0.05, hardBend: 0, narrowLane: 0, turn: -33 },
  unstated: { bend: 0.7, views: 0.3, hardBend: 0, narrowLane: -0.01, turn: -60 },
  relaxed: { bend: 0.25, views: 0.5, hardBend: -0.6, narrowLane: -0.04, turn: -80 },
};
const EASY_TWIST = 0.45;
const PREFERRED_PER_M = 0.45;

/** What a metre of each costs, and a factor on turns. A round trip has nowhere to be, so it puts up with less. */
const DISLIKES = {
  journey: { motorway: -0.03, town: -0.02, tunnel: -0.08, backStreet: -0.08, turns: 1 },
  roundTrip: { motorway: -0.3, town: -0.08, tunnel: -0.3, backStreet: -0.3, turns: 4 },
};
/** Leaving a main road for a lane or a street counts as this many turns. */
const ONTO_LESSER_ROAD = 2;
const TURN_DEG = { slight: 22, plain: 40, sharp: 125 };

/** What one driver makes of each road and each turn. */
export class Taste {
  private readonly weights: Weights;
  private readonly dislikes: (typeof DISLIKES)['journey'];
  private readonly preferredTypes: number;

  constructor(
    private readonly graph: RoadGraph,
    { drivingStyle, roadPrefs = [] }: Pick<RoutingOptions, 'drivingStyle' | 'roadPrefs'>,
    purpose: keyof typeof DISLIKES,
  ) {
    this.dislikes = DISLIKES[purpose];
    this.weights = WEIGHTS[drivingStyle ?? 'unstated'];
    this.preferredTypes = roadPrefs.reduce((bits: number, type: RoadType) => bits | ROAD_TYPE_BIT[type], 0);
  }

  ofSegment(segment: number): number {
    const { graph, weights, dislikes } = this;
    const lengthM = graph.segmentLengthM[segment];
    const roadClass = graph.segmentClass[segment];
    const flags = graph.segmentFlags[segment];
    if (flags & SegmentFlag.tunnel) return dislikes.tunnel * lengthM;
    const isDualCarriageway =
      roadClass === RoadClass.trunk && !(flags & SegmentFlag.builtUp) && isOneWay(graph, segment);
    if (flags & SegmentFlag.motorway || isDualCarriageway) return dislikes.motorway * lengthM;
    if (roadClass >= RoadClass.residential) return dislikes.backStreet * lengthM;

    const bendM = graph.segmentBendM[segment];
    let pleasing = weights.bend * bendM + (weights.views * lengthM * graph.segmentViews[segment]) / FULL_SHARE;
    if (graph.segmentRoadTypes[segment] & this.preferredTypes) pleasing += PREFERRED_PER_M * lengthM;
    else if (bendM > EASY_TWIST * lengthM) pleasing += weights.hardBend * (bendM - EASY_TWIST * lengthM);
    const tiring = dislikes.town * graph.segmentTown[segment];
    const narrow = roadClass === RoadClass.unclassified ? weights.narrowLane : 0;
    return (pleasing * graph.segmentCalm[segment] + tiring * lengthM) / FULL_SHARE + narrow * lengthM;
  }

  ofTurn(from: number, to: number): number {
    const { graph } = this;
    const { segmentFlags, segmentClass, segmentName, segmentRef } = graph;
    const turn = this.weights.turn * this.dislikes.turns;
    const a = from >> 1;
    const b = to >> 1;
    if (segmentFlags[a] & SegmentFlag.roundabout) return 0;
    if (segmentFlags[b] & ~segmentFlags[a] & (SegmentFlag.roundabout | SegmentFlag.link)) return turn;
    const turnDeg = Math.abs(turnBetweenDeg(graph, from, to));
    if (turnDeg < TURN_DEG.slight || armCount(graph, graph.edgeToNode[from]) < 3) return 0;
    if (turnDeg > TURN_DEG.sharp) return 2 * turn;
    if (segmentClass[b] >= RoadClass.unclassified && segmentClass[a] < RoadClass.unclassified)
      return ONTO_LESSER_ROAD * turn;
    const isSameRoad =
      segmentClass[a] === segmentClass[b] && segmentRef[a] === segmentRef[b] && segmentName[a] === segmentName[b];
    return (turnDeg < TURN_DEG.plain ? turn / 2 : turn) * (isSameRoad ? 0.5 : 1);
  }

  ofLeg(leg: Leg): number {
    return leg.edges.reduce((sum, edge, i) => {
      const share = drivenM(this.graph, leg, i) / this.graph.segmentLengthM[edge >> 1];
      return sum + share * this.ofSegment(edge >> 1) + (i > 0 ? this.ofTurn(leg.edges[i - 1], edge) : 0);
    }, 0);
  }
}
