import type { PbfReader } from 'pbf';
import type { OsmRelation, OsmType, Tags } from '../types';
import { type Block, GROUP, readDeltas, takeRange } from './block';

const MEMBER_TYPES: readonly OsmType[] = ['node', 'way', 'relation'];

export interface NodeColumns {
  readonly ids: number[];
  readonly latE7: number[];
  readonly lngE7: number[];
  readonly tags: (Tags | undefined)[];
}

function pairTags(block: Block, keys: readonly number[], values: readonly number[]): Tags {
  const tags: Record<string, string> = {};
  for (let i = 0; i < keys.length; i++) tags[block.string(keys[i])] = block.string(values[i]);
  return tags;
}

function decodeDenseNodes(block: Block, pbf: PbfReader, end: number, nodes: NodeColumns): void {
  const [ids, lats, lngs, keysAndValues]: number[][] = [[], [], [], []];
  for (let field = pbf.nextField(end); field; field = pbf.nextField(end)) {
    if (field === 1) readDeltas(pbf, ids);
    else if (field === 8) readDeltas(pbf, lats);
    else if (field === 9) readDeltas(pbf, lngs);
    else if (field === 10) pbf.readPackedVarint(keysAndValues);
  }
  for (let i = 0, at = 0; i < ids.length; i++, at++) {
    let tags: Record<string, string> | undefined;
    for (; at < keysAndValues.length && keysAndValues[at] !== 0; at += 2) {
      (tags ??= {})[block.string(keysAndValues[at])] = block.string(keysAndValues[at + 1]);
    }
    nodes.ids.push(ids[i]);
    nodes.latE7.push(block.latE7(lats[i]));
    nodes.lngE7.push(block.lngE7(lngs[i]));
    nodes.tags.push(tags);
  }
}

function decodePlainNode(block: Block, pbf: PbfReader, end: number, nodes: NodeColumns): void {
  const [keys, values]: number[][] = [[], []];
  let [id, lat, lng] = [0, NaN, NaN];
  for (let field = pbf.nextField(end); field; field = pbf.nextField(end)) {
    if (field === 1) id = pbf.readSVarint();
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) lat = pbf.readSVarint();
    else if (field === 9) lng = pbf.readSVarint();
  }
  nodes.ids.push(id);
  nodes.latE7.push(block.latE7(lat));
  nodes.lngE7.push(block.lngE7(lng));
  nodes.tags.push(keys.length > 0 ? pairTags(block, keys, values) : undefined);
}

export function decodeNodes(block: Block): NodeColumns {
  const nodes: NodeColumns = { ids: [], latE7: [], lngE7: [], tags: [] };
  block.forEachEntity(GROUP.denseNodes, (pbf, end) => decodeDenseNodes(block, pbf, end, nodes));
  block.forEachEntity(GROUP.nodes, (pbf, end) => decodePlainNode(block, pbf, end, nodes));
  return nodes;
}

/** A way's id and where the rest of it lies. Most ways are buildings, whose nodes nobody asks for. */
export interface WayPlace {
  readonly id: number;
  readonly start: number;
  readonly end: number;
}

export function locateWays(block: Block): WayPlace[] {
  const ways: WayPlace[] = [];
  block.forEachEntity(GROUP.ways, (pbf, end) => {
    const start = pbf.pos;
    let field = pbf.nextField(end);
    while (field > 1) field = pbf.nextField(end);
    ways.push({ id: pbf.readVarint(true), start, end });
  });
  return ways;
}

export function decodeWayTags(block: Block, pbf: PbfReader, { start, end }: WayPlace): Tags {
  const keys: number[] = [];
  const values: number[] = [];
  pbf.pos = start;
  for (let field = pbf.nextField(end); field; field = pbf.nextField(end)) {
    if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
  }
  return pairTags(block, keys, values);
}

export function decodeWayNodeIds(pbf: PbfReader, { start, end }: WayPlace): number[] {
  const nodeIds: number[] = [];
  pbf.pos = start;
  for (let field = pbf.nextField(end); field; field = pbf.nextField(end)) {
    if (field === 8) readDeltas(pbf, nodeIds);
  }
  return nodeIds;
}

export function decodeRelations(block: Block): OsmRelation[] {
  const relations: OsmRelation[] = [];
  block.forEachEntity(GROUP.relations, (pbf, end) => {
    const [keys, values, roles, refs, types]: number[][] = [[], [], [], [], []];
    let id = 0;
    for (let field = pbf.nextField(end); field; field = pbf.nextField(end)) {
      if (field === 1) id = pbf.readVarint(true);
      else if (field === 2) pbf.readPackedVarint(keys);
      else if (field === 3) pbf.readPackedVarint(values);
      else if (field === 8) pbf.readPackedVarint(roles);
      else if (field === 9) readDeltas(pbf, refs);
      else if (field === 10) pbf.readPackedVarint(types);
    }
    const members = refs.map((ref, i) => ({ type: MEMBER_TYPES[types[i]], ref, role: block.string(roles[i]) }));
    relations.push({ id, tags: pairTags(block, keys, values), members });
  });
  return relations;
}

/** 0 where the file was stripped of its metadata. */
export function latestEditS(block: Block): number {
  let latest = 0;
  for (const kind of Object.values(GROUP)) {
    const isDense = kind === GROUP.denseNodes;
    block.forEachEntity(kind, (pbf, end) => {
      for (let field = pbf.nextField(end); field; field = pbf.nextField(end)) {
        if (field !== (isDense ? 5 : 4)) continue;
        const info = takeRange(pbf);
        pbf.pos = info.start;
        for (let infoField = pbf.nextField(info.end); infoField; infoField = pbf.nextField(info.end)) {
          if (infoField !== 2) continue;
          for (const ticks of isDense ? readDeltas(pbf) : [pbf.readVarint(true)]) latest = Math.max(latest, ticks);
        }
      }
    });
  }
  return block.seconds(latest);
}
