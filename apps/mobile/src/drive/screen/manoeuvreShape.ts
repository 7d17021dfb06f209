import { RAD_PER_DEG } from '@scenic/core/geo/measure';
import type { Step } from '@scenic/core/routing/directions';

/** SVG paths in a 48 × 48 box: the way to take, its arrowhead, and the roads not taken. */
export interface Shape {
  way: string;
  head: string;
  others?: string;
  /** Where the number of a roundabout's exit goes. */
  centre?: Point;
}

type Point = readonly [number, number];

const MODIFIER_DEG = {
  uturn: 180,
  'sharp right': 135,
  right: 90,
  'slight right': 42,
  straight: 0,
  'slight left': -42,
  left: -90,
  'sharp left': -135,
};

const toward = ([x, y]: Point, deg: number, by: number): Point => [
  x + by * Math.sin(deg * RAD_PER_DEG),
  y - by * Math.cos(deg * RAD_PER_DEG),
];
const xy = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const headAt = (base: Point, deg: number, size = 9): string =>
  `M${xy(toward(base, deg, size))}L${xy(toward(base, deg + 90, size * 0.85))}L${xy(toward(base, deg - 90, size * 0.85))}Z`;

export function arrowShape(deg: number): Shape {
  const tip = toward([24, 24], deg, 10);
  return { way: `M${xy(toward([24, 24], deg, -18))}L${xy(tip)}`, head: headAt(tip, deg, 11) };
}

function turnShape({ type, modifier = 'straight' }: Step): Shape {
  const deg = MODIFIER_DEG[modifier];
  const isSharp = Math.abs(deg) > 90;
  const x = 24 - (type === 'fork' ? 0 : 10 * Math.sin(deg * RAD_PER_DEG));
  const corner: Point = [x, isSharp ? 5 : Math.abs(deg) === 90 ? 17 : 26];
  const tip = toward(corner, deg, isSharp ? 26 : Math.abs(deg) === 90 ? 20 : 14);
  const bend = isSharp ? 13 : 8;
  const way = `M${x} 44L${xy(toward(corner, 180, bend))}Q${xy(corner)} ${xy(toward(corner, deg, bend))}L${xy(tip)}`;
  const otherDeg = type === 'end of road' || type === 'fork' ? -deg : type.endsWith('ramp') ? 0 : undefined;
  const others =
    otherDeg === undefined
      ? undefined
      : `M${xy(corner)}L${xy(toward(corner, otherDeg, type === 'end of road' ? 10 : corner[1] - 6))}`;
  return { way, head: headAt(tip, deg), others };
}

/** Traffic goes anticlockwise round a ring, and turns round to the left, where it drives on the right. */
const spinOf = ({ drivingSide }: Step) => (drivingSide === 'left' ? 1 : -1);

function uTurnShape(step: Step): Shape {
  const spin = spinOf(step);
  const [fromX, toX] = [24 - 11 * spin, 24 + 9 * spin];
  return { way: `M${fromX} 44V17A10 10 0 0 ${spin > 0 ? 1 : 0} ${toX} 17V29`, head: headAt([toX, 29], 180) };
}

const RING_RADIUS = 10.5;
/** An exit that leads back is drawn short of the entry, so that both show. */
const WIDEST_EXIT_DEG = 130;

function roundaboutShape(step: Step): Shape {
  const spin = spinOf(step);
  const turnDeg = step.modifier === 'uturn' ? 180 * spin : (step.turnDeg ?? MODIFIER_DEG[step.modifier ?? 'straight']);
  const deg = Math.max(-WIDEST_EXIT_DEG, Math.min(WIDEST_EXIT_DEG, turnDeg));
  const centre: Point = [24 - 5 * Math.sin(deg * RAD_PER_DEG), 21 + 5 * Math.cos(deg * RAD_PER_DEG)];
  const [entry, top, exit] = [180, 0, deg].map((at) => xy(toward(centre, at, RING_RADIUS)));
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0`;
  const tip = toward(centre, deg, RING_RADIUS + 6.5);
  return {
    way: `M${centre[0]} 45L${entry}${arc} ${deg * spin > 0 ? 1 : 0} ${spin > 0 ? 1 : 0} ${exit}L${xy(tip)}`,
    head: headAt(tip, deg, 7.5),
    others: `M${entry}${arc} 0 0 ${top}${arc} 0 0 ${entry}`,
    centre,
  };
}

export function shapeOf(step: Step): Shape {
  if (step.type === 'roundabout' || step.type === 'exit roundabout') return roundaboutShape(step);
  if (step.modifier === 'uturn') return uTurnShape(step);
  if (step.type === 'merge') {
    const fromX = step.modifier?.endsWith('right') ? 11 : 37;
    return { way: `M${fromX} 44C${fromX} 32 24 33 24 21V13`, head: headAt([24, 13], 0), others: 'M24 44V22' };
  }
  return turnShape(step);
}
