import { edgeFromNode, edgeLengthM } from '../graph/edges';
import { drivenS, type Leg } from '../search/path';
import type { ProfileName } from '../search/profiles';
import { firstFault } from './legality';
import type { Outing, Roamer } from './roamer';
import { joinStretches, repeatedShare, spendOf } from './stretches';

/** Of the extra time, what the outline may use. The rest is for detours along it. */
const OUTLINE_SHARE = 0.7;
/** The hierarchy leaves out the time lost in turns. */
const TURNS_FACTOR = 1.03;

/**
 * The broad course of a long leg, before its stretches are improved: good roads all the way if there is time, or else
 * for as much of its beginning or of its end as there is time for.
 */
export function outlineOf(roamer: Roamer, outing: Outing, legs: readonly Leg[], index: number, allowance: number): Leg {
  const { graph, finder, hierarchy } = roamer;
  const { trip, taste } = outing;
  const fast = legs[index];
  const secondsOf = (leg: Leg) => spendOf(graph, [leg], 'seconds');
  const limitS = secondsOf(fast) * (1 + OUTLINE_SHARE * (allowance - 1));
  const elapsedS = spendOf(graph, legs.slice(0, index), 'seconds');
  const start = { edge: fast.edges[0], atM: fast.startM, elapsedS };
  const end = { edge: fast.edges.at(-1)!, atM: fast.endM };
  const endOf = (edge: number) => ({ edge, atM: edgeLengthM(graph, edge) });
  const find = (profile: ProfileName, from: typeof start, to: typeof end): Leg | undefined =>
    finder.find({ trip, profile, from: [from], to: [to] })[0]?.leg;

  const scenic = find('scenic', start, end);
  if (!scenic) return fast;
  const { edges } = scenic;
  let sumS = 0;
  const afterS = edges.map((_, i) => (sumS += drivenS(graph, scenic, i)));
  const candidates = [scenic];

  if (sumS > limitS) {
    const fastS = (edge: number) => TURNS_FACTOR * hierarchy.costAt(graph.edgeToNode[edge]);
    hierarchy.toward('fastest', [{ node: edgeFromNode(graph, end.edge), cost: graph.edgeDurationS[end.edge] }]);
    const leave = edges.findLastIndex((edge, i) => afterS[i] + fastS(edge) <= limitS);
    hierarchy.awayFrom('fastest', [{ node: graph.edgeToNode[start.edge], cost: afterS[0] }]);
    const join = edges.findIndex((edge, i) => fastS(edge) + sumS - afterS[i] <= limitS);

    const after = leave > 0 && find('fastest', { ...endOf(edges[leave]), elapsedS: elapsedS + afterS[leave] }, end);
    if (after) candidates.push(joinStretches([{ ...scenic, edges: edges.slice(0, leave + 1) }, after]));
    const before = join > 0 && find('fastest', start, endOf(edges[join]));
    if (before) candidates.push(joinStretches([before, { ...scenic, edges: edges.slice(join) }]));
  }

  return candidates
    .filter(
      (leg) => secondsOf(leg) <= limitS && repeatedShare(graph, leg) === 0 && !firstFault(trip, legs.with(index, leg)),
    )
    .reduce((best, leg) => (taste.ofLeg(leg) > taste.ofLeg(best) ? leg : best), fast);
}
