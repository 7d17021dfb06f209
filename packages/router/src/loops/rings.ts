import { RAD_PER_DEG } from '@scenic/core/geo/measure';
import { edgeFromNode } from '../graph/edges';
import type { Outing } from '../scenic/roamer';
import { ROOT, type WayTree } from './wayTree';

/** A sketch of a loop: out along the tree, over one closing edge, and back along the tree. */
export interface Ring {
  readonly edge: number;
  /** The branches at the two ends of the edge. */
  readonly out: number;
  readonly back: number;
  /** Its length or time, over the one asked for. */
  readonly size: number;
  /** The share of it that is the way to the ring itself, which is driven again on the way home. */
  readonly stemShare: number;
  /** 1 for a circle, and near 0 where the way back runs beside the way out. */
  readonly roundness: number;
  readonly joyPerM: number;
  /** Of its far side, from the start. */
  readonly bearingDeg: number;
}

const SIZE = { least: 0.25, most: 1.25 };
/** With more of a stem than this, it is a trip there and back with a turning circle at the end. */
export const MOST_STEM_SHARE = 0.36;
const MOST_RINGS = 1500;

export function ringsOf(tree: WayTree, { trip: { graph }, taste, gauge }: Outing, wanted: number): Ring[] {
  const { branches, spend, lengthM, joy, sweptM2, eastM, northM } = tree;
  const sketches = [];
  for (const edge of tree.closingEdges) {
    const out = branches.find(edgeFromNode(graph, edge));
    const back = branches.find(graph.edgeToNode[edge]);
    const edgeM = graph.segmentLengthM[edge >> 1];
    const size = (spend[out] + spend[back] + (gauge === 'seconds' ? graph.edgeDurationS[edge] : edgeM)) / wanted;
    if (size < SIZE.least || size > SIZE.most || tree.edge[back] === edge) continue;
    const wholeM = lengthM[out] + lengthM[back] + edgeM;
    const areaM2 = sweptM2[out] - sweptM2[back] + (eastM[out] * northM[back] - northM[out] * eastM[back]) / 2;
    sketches.push({ edge, out, back, size, wholeM, roundness: (4 * Math.PI * Math.abs(areaM2)) / wholeM ** 2 });
  }
  return sketches
    .sort((a, b) => b.roundness - a.roundness)
    .slice(0, MOST_RINGS)
    .map(({ edge, out, back, size, wholeM, roundness }): Ring => {
      const fork = tree.forkOf(out, back);
      const stemShare = fork === ROOT ? 0 : lengthM[fork] / wholeM;
      const joyPerM = (joy[out] + joy[back] + taste.ofSegment(edge >> 1)) / wholeM;
      const bearingDeg = Math.atan2(eastM[out] + eastM[back], northM[out] + northM[back]) / RAD_PER_DEG;
      return { edge, out, back, size, stemShare, roundness, joyPerM, bearingDeg };
    })
    .filter(({ stemShare }) => stemShare <= MOST_STEM_SHARE);
}

/** For each ring, the share of it that lies on the given segments. */
export function sharesOn(tree: WayTree, rings: readonly Ring[], segments: ReadonlySet<number>): number[] {
  const { parent, lengthM, edge } = tree;
  const sharedM = new Float32Array(tree.branches.count);
  for (let branch = 0; segments.size > 0 && branch < sharedM.length; branch++) {
    const before = parent[branch];
    if (before === ROOT) continue;
    sharedM[branch] = sharedM[before] + (segments.has(edge[branch] >> 1) ? lengthM[branch] - lengthM[before] : 0);
  }
  return rings.map(({ out, back }) => (sharedM[out] + sharedM[back]) / (lengthM[out] + lengthM[back] || 1));
}
