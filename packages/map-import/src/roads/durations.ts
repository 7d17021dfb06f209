import { M_PER_DEG_LAT, mPerDegLng } from '@scenic/core/geo/measure';
import { kmhToMps } from '@scenic/core/units';
import { E7, grown, NO_HEIGHT, type RoadGraph, SegmentFlag } from '@scenic/router';

/** In m/s²: what an unhurried driver asks of the tyres in a bend, and of the engine and brakes between bends. */
const SIDEWAYS = 2.2;
const LENGTHWAYS = 0.9;
/** A corner drawn with one node is a curve of about this length. Shorter steps are mostly tracing wobble. */
const CURVE_M = { shortest: 12, longest: 50 };
const GRADIENT = { free: 0.04, steepest: 0.14, slowing: 2.5, overAtLeastM: 150 };

let pointMps = new Float64Array(256);

const reachMps = (mps: number, overM: number): number => Math.sqrt(mps * mps + 2 * LENGTHWAYS * overM);

/** Slows for each bend by its radius, braking before it and gathering speed after it. */
function bendingS(graph: RoadGraph, segment: number, cruiseMps: number): number {
  const { pointLatE7, pointLngE7, pointAlongM } = graph;
  const first = graph.segmentFirstPoint[segment];
  const count = graph.segmentFirstPoint[segment + 1] - first;
  while (pointMps.length < count) pointMps = grown(pointMps);
  const eastScale = mPerDegLng(pointLatE7[first] / E7) / M_PER_DEG_LAT;

  pointMps[0] = cruiseMps;
  for (let i = 1, point = first + 1; i < count; i++, point++) {
    pointMps[i] = Math.min(cruiseMps, reachMps(pointMps[i - 1], pointAlongM[point] - pointAlongM[point - 1]));
    if (i === count - 1) break;
    const ax = (pointLngE7[point] - pointLngE7[point - 1]) * eastScale;
    const ay = pointLatE7[point] - pointLatE7[point - 1];
    const bx = (pointLngE7[point + 1] - pointLngE7[point]) * eastScale;
    const by = pointLatE7[point + 1] - pointLatE7[point];
    const angle = Math.abs(Math.atan2(ax * by - ay * bx, ax * bx + ay * by));
    const curveM = Math.min(
      CURVE_M.longest,
      Math.max(CURVE_M.shortest, (pointAlongM[point + 1] - pointAlongM[point - 1]) / 2),
    );
    pointMps[i] = Math.min(pointMps[i], Math.sqrt((SIDEWAYS * curveM) / angle));
  }

  let seconds = 0;
  for (let i = count - 2; i >= 0; i--) {
    const lengthM = pointAlongM[first + i + 1] - pointAlongM[first + i];
    const out = pointMps[i + 1];
    const into = (pointMps[i] = Math.min(pointMps[i], reachMps(out, lengthM)));
    const ends = (into * into + out * out) / 2;
    const peak = Math.min(cruiseMps, Math.sqrt(ends + LENGTHWAYS * lengthM));
    const changingM = (peak * peak - ends) / LENGTHWAYS;
    seconds += (2 * peak - into - out) / LENGTHWAYS + (lengthM - changingM) / peak;
  }
  return seconds;
}

/** Steep roads are slow both up and down. Over a short way, the terrain's noise would pass for a slope. */
function gradientFactor(graph: RoadGraph, segment: number): number {
  const lengthM = graph.segmentLengthM[segment];
  if (lengthM < GRADIENT.overAtLeastM || graph.segmentFlags[segment] & (SegmentFlag.tunnel | SegmentFlag.bridge)) {
    return 1;
  }
  const startM = graph.pointHeightM[graph.segmentFirstPoint[segment]];
  const endM = graph.pointHeightM[graph.segmentFirstPoint[segment + 1] - 1];
  if (startM === NO_HEIGHT || endM === NO_HEIGHT) return 1;
  const gradient = Math.min(GRADIENT.steepest, Math.abs(endM - startM) / lengthM);
  return 1 + GRADIENT.slowing * Math.max(0, gradient - GRADIENT.free);
}

/** The time to drive a segment without meeting a junction, lights or a gate. */
export function drivingS(graph: RoadGraph, segment: number, cruiseKmh: number): number {
  const cruiseMps = kmhToMps(cruiseKmh);
  if (graph.segmentFlags[segment] & SegmentFlag.ferry) return graph.segmentLengthM[segment] / cruiseMps;
  return bendingS(graph, segment, cruiseMps) * gradientFactor(graph, segment);
}
