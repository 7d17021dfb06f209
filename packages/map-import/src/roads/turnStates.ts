import { EdgeFlag, type RoadGraph } from '@scenic/router';
import type { Schedules } from './attributes';
import type { TurnBan } from './turnBans';

/** A run of edges with which some ban begins. */
interface Prefix {
  readonly edges: readonly number[];
  readonly state: number;
  readonly bans: TurnBan[];
  readonly longer: Map<number, Prefix>;
}

/**
 * Compiles the bans into the automaton that `Trip.nextState` runs. A state is the longest prefix that the last few
 * edges match, and it inherits from its shorter endings, so that bans may overlap.
 */
export function fillTurnStates(graph: RoadGraph, bans: readonly TurnBan[], schedules: Schedules): void {
  let stateCount = graph.edgeToNode.length;
  const prefixes = new Map<string, Prefix>();
  const prefixOf = (edges: readonly number[]): Prefix => {
    let prefix = prefixes.get(edges.join());
    if (prefix) return prefix;
    prefix = { edges, state: edges.length === 1 ? edges[0] : stateCount++, bans: [], longer: new Map() };
    prefixes.set(edges.join(), prefix);
    if (edges.length === 1) graph.edgeFlags[edges[0]] |= EdgeFlag.startsRestriction;
    else prefixOf(edges.slice(0, -1)).longer.set(edges[edges.length - 1], prefix);
    return prefix;
  };
  for (const ban of bans) prefixOf(ban.after).bans.push(ban);

  const moves = [...prefixes.values()]
    .sort((a, b) => a.state - b.state)
    .flatMap(({ edges, state }) => {
      const endings = edges.flatMap((_, start) => prefixes.get(edges.slice(start).join()) ?? []);
      const move = (edge: number, access: number, schedule: number) => {
        const toState = endings.find(({ longer }) => longer.has(edge))?.longer.get(edge)?.state ?? edge;
        return { state, edge, toState, access, schedule };
      };
      return endings.flatMap((ending) => [
        ...[...ending.longer.keys()].map((edge) => move(edge, 0, 0)),
        ...ending.bans.map(({ edge, permission: { atBest, timetable } }) =>
          move(edge, atBest, schedules.numberOf({ road: timetable })),
        ),
      ]);
    });

  Object.assign(graph, {
    stateCount,
    moveFromState: Uint32Array.from(moves, ({ state }) => state),
    moveEdge: Uint32Array.from(moves, ({ edge }) => edge),
    moveToState: Uint32Array.from(moves, ({ toState }) => toState),
    moveAccess: Uint8Array.from(moves, ({ access }) => access),
    moveSchedule: Uint16Array.from(moves, ({ schedule }) => schedule),
  } satisfies Partial<RoadGraph>);
}
