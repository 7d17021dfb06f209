import { offsetByM } from '@scenic/core/geo/measure';
import { seededRandom } from '@scenic/core/random';
import type { OsmData } from '../osm/memorySource';
import type { OsmRelation, Tags } from '../osm/types';
import { IN_GERMANY } from './importDrawing';

const HIGHWAYS = ['motorway', 'primary', 'secondary', 'tertiary', 'tertiary', 'unclassified', 'residential'];
const ODDITIES: Tags[] = [
  { oneway: 'yes' },
  { oneway: '-1' },
  { access: 'private' },
  { motorcar: 'destination' },
  { motorcycle: 'no' },
  { surface: 'gravel' },
  { toll: 'yes' },
  { 'access:conditional': 'no @ (Nov-Apr)' },
  { 'motorcycle:conditional': 'no @ (Sa,Su)' },
];
const OBSTACLES: Tags[] = [
  { barrier: 'bollard' },
  { barrier: 'gate', access: 'private' },
  { highway: 'traffic_signals' },
  { highway: 'mini_roundabout' },
];

export interface RandomTown extends OsmData {
  /** Runs of node ids that its restrictions ban outright. */
  readonly bannedRuns: readonly number[][];
}

/** A skewed grid of `side` × `side` junctions, with gaps, odd roads and overlapping restrictions. */
export function randomTown(seed: number, side: number, blockM = 400): RandomTown {
  const random = seededRandom(seed);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const nodes = Array.from({ length: side * side }, (_, i) => ({
    id: i + 1,
    ...offsetByM(IN_GERMANY, blockM * ((i % side) + 0.6 * random()), blockM * (Math.floor(i / side) + 0.6 * random())),
    tags: random() < 0.06 ? pick(OBSTACLES) : undefined,
  }));
  const ways = nodes
    .flatMap(({ id }) => [id % side ? [id, id + 1] : [], id + side <= nodes.length ? [id, id + side] : []])
    .filter((nodeIds) => nodeIds.length > 0 && random() < 0.9)
    .map((nodeIds, i) => ({
      id: i + 1,
      nodeIds,
      tags: { highway: pick(HIGHWAYS), ...(random() < 0.3 && pick(ODDITIES)) },
    }));

  const relations: OsmRelation[] = [];
  const bannedRuns: number[][] = [];
  while (relations.length < nodes.length / 2) {
    const [run, wayIds] = [[pick(nodes).id], [] as number[]];
    for (let left = pick([2, 2, 3, 4]); left > 0; left--) {
      const touches = (ids: number[]) => ids.includes(run.at(-1)!) && ids.some((id) => !run.includes(id));
      const way = pick(ways.filter(({ nodeIds }) => touches(nodeIds)));
      if (!way) break;
      wayIds.push(way.id);
      run.push(way.nodeIds.find((id) => !run.includes(id))!);
    }
    if (wayIds.length < 2) continue;
    const isOnly = random() < 0.15;
    if (!isOnly) bannedRuns.push(run);
    const roleOf = (i: number) => (i === 0 ? 'from' : i === wayIds.length - 1 ? 'to' : 'via');
    relations.push({
      id: relations.length + 1,
      tags: { type: 'restriction', restriction: isOnly ? 'only_straight_on' : 'no_left_turn' },
      members: [
        ...wayIds.map((ref, i) => ({ type: 'way' as const, ref, role: roleOf(i) })),
        ...(wayIds.length === 2 ? [{ type: 'node' as const, ref: run[1], role: 'via' }] : []),
      ],
    });
  }
  return { nodes, ways, relations, bannedRuns };
}
