import { Access, roadAccess } from '../../graph/access';
import { RoadClass, SegmentFlag } from '../../graph/attributes';
import { edgeHas, edgeZone, reverseOf, segmentOf, turnBetweenDeg } from '../../graph/edges';
import type { RoadGraph } from '../../graph/roadGraph';
import { BANNED, type Trip } from '../../rules/trip';
import { bearing, type Manoeuvre, modifierOf, STRAIGHT_DEG } from './manoeuvre';
import { isNamed, isSameRoad } from './roads';

/** Up to here a road reads as going on, and beyond it as turning off. */
const AHEAD_DEG = 45;
/** Two roads that both go on and part by less than this make a fork. */
const FORK_DEG = 45;
/** Straighter by this much, a road is plainly the one that goes on. */
const CLEARLY_DEG = 25;

const classOf = (graph: RoadGraph, edge: number): number => graph.segmentClass[segmentOf(edge)];
export const isLink = (graph: RoadGraph, edge: number): boolean => edgeHas(graph, edge, SegmentFlag.link);
export const isFast = (graph: RoadGraph, edge: number): boolean => classOf(graph, edge) <= RoadClass.trunk;

/** How a road looks from the driving seat: 0 is a public road, 1 a service road, 2 a driveway or a track. */
export function lowliness({ graph, vehicle }: Trip, edge: number): number {
  const roadClass = classOf(graph, edge);
  if (roadClass === RoadClass.track || edgeHas(graph, edge, SegmentFlag.driveway)) return 2;
  return roadClass === RoadClass.service || roadAccess(graph, edge, vehicle) === Access.private ? 1 : 0;
}

export const mayEnter = (trip: Trip, from: number, edge: number): boolean =>
  roadAccess(trip.graph, edge, trip.vehicle) !== Access.closed && trip.nextState(from, edge, 0) !== BANNED;

/** Whether a driver told nothing would take `to` rather than `rival`. */
function outranks(graph: RoadGraph, from: number, to: number, rival: number): boolean {
  const toDeg = Math.abs(turnBetweenDeg(graph, from, to));
  const rivalDeg = Math.abs(turnBetweenDeg(graph, from, rival));
  const staysOnRoad = isSameRoad(graph, from, to);
  const keepsClass = classOf(graph, to) <= classOf(graph, from) && (!isLink(graph, to) || isLink(graph, from));
  const classesBelow = classOf(graph, rival) - classOf(graph, to);

  if (toDeg > AHEAD_DEG) {
    // Round a bend, the road goes on only if nothing else lies straighter ahead.
    return rivalDeg > toDeg + CLEARLY_DEG && (staysOnRoad || classesBelow > 0) && keepsClass;
  }
  if (isLink(graph, rival) && !isLink(graph, to)) return true;
  if (isLink(graph, to) && !isLink(graph, rival) && !isLink(graph, from)) return false;
  if (!keepsClass && classesBelow < 0 && isSameRoad(graph, from, rival)) return false;
  if (staysOnRoad && !isSameRoad(graph, from, rival) && classesBelow >= 0)
    return classesBelow > 0 || toDeg < rivalDeg + CLEARLY_DEG;
  if (keepsClass && classesBelow > 0 && toDeg < rivalDeg + CLEARLY_DEG) return true;
  return rivalDeg > AHEAD_DEG
    ? rivalDeg > toDeg + CLEARLY_DEG
    : toDeg < 10 && rivalDeg > toDeg + CLEARLY_DEG && !isLink(graph, rival);
}

/** What the other roads at a junction look like to a driver who goes from one edge into the next. */
interface Outlook {
  /** The road, if any, that the driver might take by mistake. */
  rival: number | undefined;
  hasOtherRoads: boolean;
  hasRoadAhead: boolean;
  hasRoadOpposite: boolean;
  /** The road that a slip road runs into, arriving from behind. */
  joined: number | undefined;
}

function lookAround(trip: Trip, from: number, to: number): Outlook {
  const { graph } = trip;
  const node = graph.edgeToNode[from];
  const turnDeg = turnBetweenDeg(graph, from, to);
  const ownLowliness = Math.max(lowliness(trip, from), lowliness(trip, to));
  const outlook: Outlook = {
    rival: undefined,
    hasOtherRoads: false,
    hasRoadAhead: false,
    hasRoadOpposite: false,
    joined: undefined,
  };
  let rivalApartDeg = Infinity;
  for (let arm = graph.nodeFirstArm[node]; arm < graph.nodeFirstArm[node + 1]; arm++) {
    const edge = graph.armEdge[arm];
    if (edge === to || edge === reverseOf(from)) continue;
    const armDeg = turnBetweenDeg(graph, from, edge);
    if (Math.abs(armDeg) <= AHEAD_DEG) outlook.hasRoadAhead = true;
    if (lowliness(trip, edge) > ownLowliness) continue;
    outlook.hasOtherRoads = true;
    if (armDeg * turnDeg < 0 && Math.abs(armDeg) > AHEAD_DEG) outlook.hasRoadOpposite = true;
    if (!mayEnter(trip, from, edge)) {
      if (!isLink(graph, edge) && Math.abs(armDeg) > 90) outlook.joined = edge;
    } else if (Math.abs(armDeg - turnDeg) < rivalApartDeg && !outranks(graph, from, to, edge)) {
      outlook.rival = edge;
      rivalApartDeg = Math.abs(armDeg - turnDeg);
    }
  }
  return outlook;
}

/** The instruction for going from one edge into the next, if a driver needs one. Roundabouts are not its concern. */
export function manoeuvreAt(trip: Trip, from: number, to: number): Manoeuvre | undefined {
  const { graph } = trip;
  const turnDeg = turnBetweenDeg(graph, from, to);
  const goesOn = Math.abs(turnDeg) <= AHEAD_DEG;
  const { rival, hasOtherRoads, hasRoadAhead, hasRoadOpposite, joined } = lookAround(trip, from, to);
  if (!hasOtherRoads) return undefined;

  if (rival === undefined) {
    if (goesOn && joined !== undefined && isLink(graph, from) && !isLink(graph, to) && isFast(graph, to)) {
      return { type: 'merge', modifier: bearing(turnBetweenDeg(graph, from, joined) > 0) };
    }
    // A turn that is the only way to go is still told, where it is a corner into another road.
    const isBend = isSameRoad(graph, from, to) || (!isNamed(graph, from) && !isNamed(graph, to) && !hasRoadOpposite);
    if (goesOn || isBend) return undefined;
  }

  const rivalDeg = rival === undefined ? Infinity : turnBetweenDeg(graph, from, rival);
  const isFork = goesOn && Math.abs(rivalDeg - turnDeg) < FORK_DEG;
  const forkSide = rivalDeg === turnDeg ? edgeZone(graph, to).drivingSide === 'right' : turnDeg > rivalDeg;
  const modifier = isFork ? bearing(forkSide) : modifierOf(turnDeg);
  if (isLink(graph, to) && !isLink(graph, from) && isFast(graph, to)) {
    const type = isFast(graph, from) ? 'off ramp' : 'on ramp';
    return { type, modifier: type === 'off ramp' && modifier === 'straight' ? bearing(forkSide) : modifier };
  }
  if (isFork) return { type: 'fork', modifier };
  if (
    Math.abs(turnDeg) >= STRAIGHT_DEG &&
    !hasRoadAhead &&
    hasRoadOpposite &&
    !goesOn &&
    !isSameRoad(graph, from, to)
  ) {
    return { type: 'end of road', modifier: turnDeg > 0 ? 'right' : 'left' };
  }
  return { type: isSameRoad(graph, from, to) ? 'continue' : 'turn', modifier };
}
