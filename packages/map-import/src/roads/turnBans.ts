import type { RoadGraph } from '@scenic/router';
import type { RoadCollector } from './collector';
import type { Restriction } from './tags/restriction';
import type { Permission } from './tags/timetable';
import { NOT_A_JUNCTION, type Topology } from './topology';

/** After driving the edges of `after` in a row, `edge` may not be entered. */
export interface TurnBan {
  readonly after: readonly number[];
  readonly edge: number;
  readonly permission: Permission;
}

/** Real via ways form a chain; a tangle of them is a mapping slip, and is not explored to its end. */
const MAX_STEPS = 500;

/** Turns restrictions into banned runs of edges. One whose members are missing or do not meet is left out. */
export function turnBansOf(graph: RoadGraph, roads: RoadCollector, topology: Topology): TurnBan[] {
  const wayOfLine = new Map([...roads.linesOfWay].flatMap(([way, lines]) => lines.map((line) => [line, way])));
  const edgesOfWay = new Map([...roads.linesOfWay.keys()].map((way): [number, number[]] => [way, []]));
  topology.segmentLine.forEach((line, segment) => {
    const way = wayOfLine.get(line);
    if (way !== undefined) edgesOfWay.get(way)?.push(2 * segment, 2 * segment + 1);
  });
  const wayOf = (edge: number) => wayOfLine.get(topology.segmentLine[edge >> 1]) ?? NaN;
  const exitsAfter = (edge: number) => {
    const node = graph.edgeToNode[edge];
    return [...graph.armEdge.subarray(graph.nodeFirstArm[node], graph.nodeFirstArm[node + 1])];
  };

  /** The runs of edges from a `from` way, along every `via`, to a junction with a `to` way. */
  function approachesOf({ fromWays, viaNode, viaWays, toWays }: Restriction): number[][] {
    const fromEdges = fromWays.flatMap((way) => edgesOfWay.get(way) ?? []);
    const meetsTo = (edge: number) => exitsAfter(edge).some((exit) => toWays.includes(wayOf(exit)));
    if (viaWays.length === 0) {
      const via = topology.osmNodeJunction[roads.osmNodes.indexOf(viaNode ?? NaN)] ?? NOT_A_JUNCTION;
      return fromEdges.filter((edge) => graph.edgeToNode[edge] === via && meetsTo(edge)).map((edge) => [edge]);
    }
    const approaches: number[][] = [];
    const pending = fromEdges.map((edge) => [edge]);
    for (let steps = MAX_STEPS + pending.length, run = pending.pop(); run && steps > 0; steps--, run = pending.pop()) {
      const [last, driven] = [run[run.length - 1], run];
      if (meetsTo(last) && viaWays.every((way) => driven.some((edge) => wayOf(edge) === way))) {
        approaches.push(run);
        continue;
      }
      for (const exit of exitsAfter(last)) {
        if (viaWays.includes(wayOf(exit)) && !run.some((edge) => edge >> 1 === exit >> 1)) pending.push([...run, exit]);
      }
    }
    return approaches;
  }

  function bansAlong(approach: number[], restriction: Restriction): TurnBan[] {
    const last = approach[approach.length - 1];
    // From a way onto itself means turning round, not driving on.
    const isNamed = (exit: number) =>
      restriction.toWays.includes(wayOf(exit)) && (wayOf(exit) !== wayOf(last) || exit === (last ^ 1));
    const ban = (length: number, isBanned: (exit: number) => boolean) =>
      exitsAfter(approach[length - 1])
        .filter(isBanned)
        .map((edge) => ({ after: approach.slice(0, length), edge, permission: restriction }));
    if (restriction.kind === 'no') return ban(approach.length, isNamed);
    // Where the `from` way runs on through the junction, the map does not say from which side the sign is seen.
    const staysOnWay = (exit: number) => wayOf(exit) === wayOf(last) && exit !== (last ^ 1);
    return [
      ...approach.slice(1).flatMap((next, i) => ban(i + 1, (exit) => exit !== next)),
      ...ban(approach.length, (exit) => !isNamed(exit) && !(approach.length === 1 && staysOnWay(exit))),
    ];
  }

  return roads.restrictions.flatMap((restriction) =>
    approachesOf(restriction).flatMap((approach) => bansAlong(approach, restriction)),
  );
}
