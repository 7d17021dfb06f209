import { Access, roadAccess } from '../../graph/access';
import { RoadClass, SegmentFlag } from '../../graph/attributes';
import { edgeHas, edgeZone, reverseOf, segmentOf, turnBetweenDeg } from '../../graph/edges';
import type { RoadGraph } from '../../graph/roadGraph';
import { BANNED, type Trip } from '../../rules/trip';
import { bearing, type Manoeuvre, modifierOf, STRAIGHT_DEG } from './manoeuvre';
import { isNamed, isSameRoad, shareName } from './roads';

/** Up to here a road reads as going on, and beyond it as turning off. */
const AHEAD_DEG = 45;
/** Straighter by this much, a road is plainly the one that goes on. */
const CLEARLY_DEG = 25;
/** Between two roads of about one rank, the greater must also be this much the straighter. */
const LEANING_DEG = 8;
/** A smaller swerve past a no entry is only a traffic island. */
const NO_ENTRY_DEG = 35;

const classOf = (graph: RoadGraph, edge: number): number => graph.segmentClass[segmentOf(edge)];
export const isLink = (graph: RoadGraph, edge: number): boolean => edgeHas(graph, edge, SegmentFlag.link);
const isFast = (graph: RoadGraph, edge: number): boolean => classOf(graph, edge) <= RoadClass.trunk;

/** How a road looks from the driving seat: 0 is a public road, 1 a service road, 2 a driveway or a track. */
export function lowliness({ graph, vehicle }: Trip, edge: number): number {
  const roadClass = classOf(graph, edge);
  if (roadClass === RoadClass.track || edgeHas(graph, edge, SegmentFlag.driveway)) return 2;
  return roadClass === RoadClass.service || roadAccess(graph, edge, vehicle) === Access.private ? 1 : 0;
}

export const mayEnter = (trip: Trip, from: number, edge: number): boolean =>
  roadAccess(trip.graph, edge, trip.vehicle) !== Access.closed && trip.nextState(from, edge, 0) !== BANNED;

/** Whether a driver who was told nothing would take `to` rather than `rival`. */
function outranks(graph: RoadGraph, from: number, to: number, rival: number): boolean {
  const toDeg = turnBetweenDeg(graph, from, to);
  const rivalDeg = turnBetweenDeg(graph, from, rival);
  const straighterByDeg = Math.abs(rivalDeg) - Math.abs(toDeg);
  const classesAbove = classOf(graph, rival) - classOf(graph, to);
  const staysOnRoad = isSameRoad(graph, from, to);
  const keepsClass = classOf(graph, to) <= classOf(graph, from);

  if (Math.abs(toDeg) > AHEAD_DEG) {
    // Round a corner, the road goes on by itself only if every other way turns harder still.
    return straighterByDeg > CLEARLY_DEG && keepsClass && !isLink(graph, to) && (staysOnRoad || classesAbove > 0);
  }
  if (isLink(graph, to) !== isLink(graph, rival))
    return isLink(graph, rival) || (isLink(graph, from) && straighterByDeg > CLEARLY_DEG);
  if (classesAbove < 0 && isSameRoad(graph, from, rival)) return false;
  if (straighterByDeg > CLEARLY_DEG && !(isLink(graph, to) && Math.abs(rivalDeg) < AHEAD_DEG)) return true;

  // Neither is plainly straighter, so the road markings decide, and those follow the greater road.
  if (classesAbove >= 2 && keepsClass) return straighterByDeg > -CLEARLY_DEG;
  const isGreater =
    (classesAbove === 1 && keepsClass) || (classesAbove === 0 && staysOnRoad && !isSameRoad(graph, from, rival));
  return isGreater && straighterByDeg > LEANING_DEG && !isFast(graph, rival);
}

/** Whether another arm makes this a corner from one road into another, and not a bend with a side road. */
function changesRoadAt(graph: RoadGraph, from: number, to: number, other: number): boolean {
  if (classOf(graph, other) > classOf(graph, from) || shareName(graph, from, to)) return false;
  if (isSameRoad(graph, from, to))
    return shareName(graph, other, to) && Math.abs(turnBetweenDeg(graph, from, other)) > 90;
  const looksAlike = !isNamed(graph, from) && !isNamed(graph, to) && classOf(graph, from) === classOf(graph, to);
  return !looksAlike || Math.abs(turnBetweenDeg(graph, from, to)) > AHEAD_DEG;
}

/** What the other roads at a junction look like to a driver who goes from one edge into the next. */
interface Outlook {
  /** The road that the driver is most likely to take by mistake. */
  rival: number | undefined;
  /** A road that comes up from behind and goes on as the one taken. */
  joined: number | undefined;
  hasRoadAhead: boolean;
  /** A one-way street lies straighter ahead, and against the driver. */
  hasNoEntryAhead: boolean;
  hasRoadOpposite: boolean;
  changesRoad: boolean;
}

function lookAround(trip: Trip, from: number, to: number): Outlook {
  const { graph } = trip;
  const node = graph.edgeToNode[from];
  const turnDeg = turnBetweenDeg(graph, from, to);
  const ownLowliness = Math.max(lowliness(trip, from), lowliness(trip, to));
  const outlook: Outlook = {
    rival: undefined,
    joined: undefined,
    hasRoadAhead: false,
    hasNoEntryAhead: false,
    hasRoadOpposite: false,
    changesRoad: false,
  };
  let rivalApartDeg = Infinity;
  for (let arm = graph.nodeFirstArm[node]; arm < graph.nodeFirstArm[node + 1]; arm++) {
    const edge = graph.armEdge[arm];
    if (edge === to || edge === reverseOf(from)) continue;
    const armDeg = turnBetweenDeg(graph, from, edge);
    if (Math.abs(armDeg) <= AHEAD_DEG) outlook.hasRoadAhead = true;
    if (lowliness(trip, edge) > ownLowliness) continue;
    if (armDeg * turnDeg < 0 && Math.abs(armDeg) > AHEAD_DEG) outlook.hasRoadOpposite = true;
    if (Math.abs(turnDeg) >= STRAIGHT_DEG && !outlook.changesRoad)
      outlook.changesRoad = changesRoadAt(graph, from, to, edge);
    if (!mayEnter(trip, from, edge)) {
      if (Math.abs(armDeg) < Math.abs(turnDeg) - CLEARLY_DEG / 2) outlook.hasNoEntryAhead = true;
      // Where the driver's own road goes on as a no entry, it looks like the way to go.
      const isOwnRoad =
        Math.abs(armDeg) < Math.abs(turnDeg) && isSameRoad(graph, from, edge) && !isSameRoad(graph, from, to);
      if (isOwnRoad) outlook.rival ??= edge;
      if (Math.abs(armDeg) > 90 && !isLink(graph, edge)) outlook.joined = edge;
    } else if (Math.abs(armDeg - turnDeg) < rivalApartDeg && !outranks(graph, from, to, edge)) {
      outlook.rival = edge;
      rivalApartDeg = Math.abs(armDeg - turnDeg);
    }
  }
  return outlook;
}

/** Most junctions are only side roads, none of which lies ahead, and need no closer look. */
function passesSideRoads(graph: RoadGraph, from: number, to: number): boolean {
  const node = graph.edgeToNode[from];
  for (let arm = graph.nodeFirstArm[node]; arm < graph.nodeFirstArm[node + 1]; arm++) {
    const edge = graph.armEdge[arm];
    if (edge !== to && Math.abs(turnBetweenDeg(graph, from, edge)) <= AHEAD_DEG) return false;
  }
  return !isLink(graph, from) && !isLink(graph, to) && classOf(graph, to) <= classOf(graph, from);
}

/** The instruction for going from one edge into the next, if a driver needs one. Roundabouts are not its concern. */
export function manoeuvreAt(trip: Trip, from: number, to: number): Manoeuvre | undefined {
  const { graph } = trip;
  const turnDeg = turnBetweenDeg(graph, from, to);
  if (Math.abs(turnDeg) < STRAIGHT_DEG && passesSideRoads(graph, from, to)) return undefined;
  const goesOn = Math.abs(turnDeg) <= AHEAD_DEG;
  const { rival, joined, hasRoadAhead, hasNoEntryAhead, hasRoadOpposite, changesRoad } = lookAround(trip, from, to);

  if (rival === undefined) {
    if (goesOn && isLink(graph, from) && isFast(graph, to)) {
      if (joined === undefined || isLink(graph, to)) return undefined;
      return { type: 'merge', modifier: bearing(turnBetweenDeg(graph, from, joined) > 0) };
    }
    // With no choice to make, a turn is still told where it is a corner into another road, or away from a no entry.
    if (!changesRoad && !(hasNoEntryAhead && Math.abs(turnDeg) > NO_ENTRY_DEG)) return undefined;
  }

  const rivalDeg = rival === undefined ? undefined : turnBetweenDeg(graph, from, rival);
  const isFork = goesOn && rivalDeg !== undefined && Math.abs(rivalDeg) <= AHEAD_DEG;
  const keepsRight = turnDeg === rivalDeg ? edgeZone(graph, to).drivingSide === 'right' : turnDeg > (rivalDeg ?? 0);
  const modifier = isFork ? bearing(keepsRight) : modifierOf(turnDeg);
  if (isLink(graph, to) && !isLink(graph, from) && isFast(graph, to)) {
    if (!isFast(graph, from)) return { type: 'on ramp', modifier };
    // Where the carriageway itself ends in two slip roads, neither is an exit.
    if (rival === undefined || !isLink(graph, rival))
      return { type: 'off ramp', modifier: goesOn ? bearing(keepsRight) : modifier };
  }
  if (isFork) return { type: 'fork', modifier };
  if (isSameRoad(graph, from, to)) return { type: 'continue', modifier };
  if (!goesOn && !hasRoadAhead && hasRoadOpposite)
    return { type: 'end of road', modifier: turnDeg > 0 ? 'right' : 'left' };
  return { type: 'turn', modifier };
}
