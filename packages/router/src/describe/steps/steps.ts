import type { Step, Waypoint } from '@scenic/core/routing/directions';
import { NodeFlag, SegmentFlag } from '../../graph/attributes';
import { armCount, edgeHas, edgeLengthM, edgeZone, reverseOf, turnBetweenDeg } from '../../graph/edges';
import type { RoadGraph } from '../../graph/roadGraph';
import { type Course, isRoad, meetAtNode, NO_EDGE, type RoadPiece } from '../course';
import { sideOfLine, turnAcrossDeg } from '../side';
import { pieceAtM, type Trace, tracePoint } from '../trace';
import { isLink, manoeuvreAt } from './junction';
import { type Manoeuvre, modifierOf } from './manoeuvre';
import { isNamed, isSameRoad, label } from './roads';
import { miniRoundaboutExit, passesExit } from './roundabout';

/** A junction this close to the start or the end is where the route starts or ends. */
const AT_THE_END_M = 1;
/** Arms flare as they meet a ring, so the direction of a road is taken this far from it. */
const ROUNDABOUT_ARM_M = 40;
/** Two turns this close, across the middle of a dual carriageway, are one U-turn. */
const CENTRAL_RESERVE_M = 35;
/** A slip road up to this long is announced by the name of the road that it leads to. */
const SLIP_ROAD_M = 1500;

/** The instruction that led onto a slip road this short also covers the merge at its end. */
const SHORT_SLIP_ROAD_M = 400;

const SAME_JUNCTION_M = 25;

/** Whether a manoeuvre is only the rest of the turn before it, as round a traffic island. */
const carriesOn = (before: Step, { type, modifier }: Manoeuvre): boolean =>
  (type === 'turn' || type === 'continue') &&
  before.type !== 'arrive' &&
  before.type !== 'exit roundabout' &&
  (modifier === 'slight left' || modifier === 'slight right') &&
  before.modifier?.endsWith(modifier.slice('slight '.length)) === true;

/** Walks a course from junction to junction, and writes down what a driver must be told. */
class StepWriter {
  readonly steps: Step[] = [];
  private readonly graph: RoadGraph;
  /** The roundabout being driven round: its step, where it was entered, and the exits passed. */
  private ring: { step: Step; piece: number; exits: number } | undefined;
  /** The edge driven before the last turn that was told. */
  private turnedFrom = NO_EDGE;

  constructor(
    private readonly course: Course,
    private readonly trace: Trace,
  ) {
    this.graph = course.trip.graph;
  }

  depart(): void {
    const { course, trace } = this;
    const first = course.pieces.findIndex((_, i) => pieceAtM(trace, i + 1) > AT_THE_END_M);
    const { edge } = course.pieces[Math.max(0, first)];
    const step = this.add({ type: 'depart' }, 0);
    if (edge === NO_EDGE) return;
    label(this.graph, step, edge);
    if (course.startsWithUTurn) this.turnRound(0, edge);
  }

  arrive(piece: number, waypoint: Waypoint): void {
    const step = this.add({ type: 'arrive' }, piece);
    const side = sideOfLine(this.trace, this.trace.piecePoint[piece] - 1, waypoint);
    if (side) step.modifier = side;
    if (waypoint.name) step.name = waypoint.name;
  }

  /** From the piece before into this one. */
  enter(piece: number): void {
    const { graph, trace } = this;
    const from = this.course.pieces[piece - 1];
    const to = this.course.pieces[piece];
    const atM = pieceAtM(trace, piece);
    if (!isRoad(from) || !isRoad(to)) this.ring = undefined;
    else if (atM <= AT_THE_END_M || atM >= trace.lengthM - AT_THE_END_M) return;
    else if (meetAtNode(graph, from, to)) this.crossNode(piece, from, to);
    else if (to.edge === reverseOf(from.edge)) this.turnRound(piece, to.edge);
  }

  private crossNode(piece: number, { edge: from }: RoadPiece, { edge: to }: RoadPiece): void {
    const { graph } = this;
    const node = graph.edgeToNode[from];
    const isJunction = armCount(graph, node) > 2;
    const ontoFerry = edgeHas(graph, to, SegmentFlag.ferry);
    if (edgeHas(graph, from, SegmentFlag.roundabout) || edgeHas(graph, to, SegmentFlag.roundabout)) {
      this.goRound(piece, from, to);
    } else if (graph.nodeFlags[node] & NodeFlag.miniRoundabout && (isJunction || to === reverseOf(from))) {
      const step = this.add({ type: 'roundabout' }, piece);
      this.finishRoundabout(
        step,
        miniRoundaboutExit(this.course.trip, from, to),
        turnBetweenDeg(graph, from, to),
        to,
        piece,
      );
    } else if (to === reverseOf(from)) {
      this.turnRound(piece, to);
    } else if (ontoFerry !== edgeHas(graph, from, SegmentFlag.ferry)) {
      label(graph, this.add({ type: 'notification' }, piece), to).mode = ontoFerry ? 'ferry' : 'driving';
    } else if (isJunction) {
      this.crossJunction(piece, from, to);
    }
  }

  private crossJunction(piece: number, from: number, to: number): void {
    const { graph, steps } = this;
    const manoeuvre = manoeuvreAt(this.course.trip, from, to);
    if (!manoeuvre) return;
    const turnDeg = Math.round(turnBetweenDeg(graph, from, to));
    const before = steps[steps.length - 1];
    const sinceM = pieceAtM(this.trace, piece) - before.atM;
    const isBack = Math.abs((before.turnDeg ?? 0) + turnDeg) > 150 && before.exit === undefined;
    if (isBack && this.turnedFrom !== NO_EDGE && sinceM < CENTRAL_RESERVE_M && isSameRoad(graph, this.turnedFrom, to)) {
      steps.pop();
      const { atM, location } = before;
      Object.assign(this.turnRound(piece, to), { atM, location });
      return;
    }
    if (manoeuvre.type === 'merge' && before.type !== 'depart' && sinceM < SHORT_SLIP_ROAD_M) return;
    if (sinceM < SAME_JUNCTION_M && this.turnedFrom !== NO_EDGE && carriesOn(before, manoeuvre)) {
      label(graph, before, this.roadLedTo(piece), to);
      return;
    }
    const step = this.add(manoeuvre, piece);
    step.turnDeg = turnDeg;
    label(graph, step, manoeuvre.type === 'off ramp' ? to : this.roadLedTo(piece), to);
    this.turnedFrom = from;
  }

  private goRound(piece: number, from: number, to: number): void {
    const { graph, ring } = this;
    if (!edgeHas(graph, from, SegmentFlag.roundabout)) {
      const step = this.add({ type: 'roundabout' }, piece);
      step.drivingSide = edgeZone(graph, to).drivingSide;
      this.ring = { step, piece, exits: 0 };
    } else if (edgeHas(graph, to, SegmentFlag.roundabout)) {
      if (ring && passesExit(this.course.trip, from)) ring.exits++;
    } else {
      if (ring) {
        const { piecePoint } = this.trace;
        const turnDeg = turnAcrossDeg(this.trace, piecePoint[ring.piece], piecePoint[piece], ROUNDABOUT_ARM_M);
        this.finishRoundabout(ring.step, ring.exits + 1, turnDeg, to, piece);
      }
      label(graph, this.add({ type: 'exit roundabout' }, piece), this.roadLedTo(piece), to);
      this.ring = undefined;
    }
  }

  private finishRoundabout(step: Step, exit: number, turnDeg: number, to: number, piece: number): void {
    const { drivingSide } = edgeZone(this.graph, to);
    // Going all the way round can measure as a sharp turn toward the kerb.
    const farSideDeg = drivingSide === 'right' ? -180 : 180;
    const isAllRound = Math.abs(turnDeg) > 150 && (exit > 1 || Math.abs(turnDeg) === 180);
    step.exit = exit;
    step.turnDeg = isAllRound ? farSideDeg : Math.round(turnDeg);
    step.modifier = isAllRound ? 'uturn' : modifierOf(turnDeg);
    step.drivingSide = drivingSide;
    label(this.graph, step, this.roadLedTo(piece), to);
    this.turnedFrom = NO_EDGE;
  }

  private turnRound(piece: number, edge: number): Step {
    const step = label(this.graph, this.add({ type: 'continue', modifier: 'uturn' }, piece), edge);
    step.drivingSide = edgeZone(this.graph, edge).drivingSide;
    this.turnedFrom = NO_EDGE;
    return step;
  }

  /** The piece's own edge or, where that is a slip road without a name, the road at its end. */
  private roadLedTo(piece: number): number {
    const { graph, trace } = this;
    const { pieces } = this.course;
    for (let i = piece; i < pieces.length && pieceAtM(trace, i) - pieceAtM(trace, piece) < SLIP_ROAD_M; i++) {
      const { edge } = pieces[i];
      if (edge === NO_EDGE || edgeHas(graph, edge, SegmentFlag.roundabout)) break;
      if (isNamed(graph, edge)) return edge;
      if (!isLink(graph, edge) && edgeLengthM(graph, edge) > CENTRAL_RESERVE_M) break;
    }
    return pieces[piece].edge;
  }

  private add({ type, modifier }: Pick<Step, 'type' | 'modifier'>, piece: number): Step {
    const point = this.trace.piecePoint[piece];
    const step: Step = { type, location: tracePoint(this.trace, point), atM: Math.round(this.trace.pointAtM[point]) };
    if (modifier) step.modifier = modifier;
    this.steps.push(step);
    return step;
  }
}

export function stepsOf(course: Course, trace: Trace): Step[] {
  const { pieces, waypoints } = course;
  const writer = new StepWriter(course, trace);
  writer.depart();
  for (let piece = 0, next = 1; piece <= pieces.length; piece++) {
    for (; next < waypoints.length && waypoints[next].piecesBefore === piece; next++) {
      const { waypoint } = waypoints[next];
      if (!waypoint.shaping || next === waypoints.length - 1) writer.arrive(piece, waypoint);
    }
    if (piece > 0 && piece < pieces.length) writer.enter(piece);
  }
  return writer.steps;
}
