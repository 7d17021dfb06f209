import { IdSet } from './idSet';
import { Multipolygons } from './multipolygons';
import { NodeStore } from './nodeStore';
import { isClosed, ringOfWay } from './rings';
import type { NodeVisitor, OnShareDone, OsmConsumer, OsmSource, RawWay } from './types';

const PASSES = 4;

function newestFirst(sources: readonly OsmSource[]): readonly OsmSource[] {
  if (sources.length < 2) return sources;
  return sources
    .map((source) => ({ source, ...source.recency() }))
    .sort((a, b) => b.editedAtS - a.editedAtS || b.highestId - a.highestId)
    .map(({ source }) => source);
}

const isLoop = (nodeIds: readonly number[]) => nodeIds.length > 3 && nodeIds[0] === nodeIds[nodeIds.length - 1];

/** What the first two passes learn: which ways are wanted, and so which coordinates are worth keeping. */
class Plan {
  readonly nodeIds = new IdSet();
  readonly multipolygons = new Multipolygons();
  private readonly seenWays = new IdSet();
  /** One bit per way in reading order, so that the last pass need not decode the others. */
  private wantedBits = new Uint8Array(1024);
  private wayCount = 0;

  constructor(private readonly consumers: readonly OsmConsumer[]) {}

  readonly considerWay = (way: RawWay): void => {
    const ordinal = this.wayCount++;
    if (ordinal >>> 3 === this.wantedBits.length) {
      const grown = new Uint8Array(this.wantedBits.length * 2);
      grown.set(this.wantedBits);
      this.wantedBits = grown;
    }
    if (!this.seenWays.add(way.id)) return;
    const tags = way.tags();
    const isWanted =
      this.consumers.some((consumer) => consumer.wantsWay?.(tags)) ||
      (this.consumers.some((consumer) => consumer.wantsArea?.(tags)) && isLoop(way.nodeIds()));
    const isMember = this.multipolygons.needs(way.id);
    if (!isWanted && !isMember) return;
    const nodeIds = way.nodeIds();
    for (const id of nodeIds) this.nodeIds.add(id);
    if (isWanted) this.wantedBits[ordinal >>> 3] |= 1 << (ordinal & 7);
    if (isMember) this.multipolygons.keep(way.id, nodeIds);
  };

  wants(ordinal: number): boolean {
    return (this.wantedBits[ordinal >>> 3] & (1 << (ordinal & 7))) !== 0;
  }
}

function nodeVisitor(nodes: NodeStore, consumers: readonly OsmConsumer[]): NodeVisitor {
  const seenOffWays = new IdSet();
  return (id, latE7, lngE7, tags) => {
    const index = nodes.indexOf(id);
    const isNew = index >= 0 ? nodes.place(index, latE7, lngE7) : tags !== undefined && seenOffWays.add(id);
    if (!isNew || !tags) return;
    const node = { id, index, latE7, lngE7, tags };
    for (const consumer of consumers) consumer.node?.(node);
  };
}

function deliverWay(raw: RawWay, nodes: NodeStore, consumers: readonly OsmConsumer[]): void {
  const { id } = raw;
  const [tags, nodeIds] = [raw.tags(), raw.nodeIds()];
  const parts = nodes.partsOf(nodeIds);
  if (parts.length === 0) return;
  for (const consumer of consumers) {
    if (consumer.wantsWay?.(tags)) consumer.way?.({ id, tags, parts });
    if (!isLoop(nodeIds) || !consumer.wantsArea?.(tags)) continue;
    const rings = ringOfWay(parts);
    const isClipped = parts.length > 1 || !isClosed(parts[0]);
    if (rings.length > 0) consumer.area?.({ type: 'way', id, tags, rings, isClipped });
  }
}

/**
 * Reads the extracts once for all consumers, in four passes: relations, the ways' needs, nodes, ways.
 * The newest extract goes first and the first copy of an id wins, so older ones only fill its gaps.
 */
export function readOsm(
  extracts: readonly OsmSource[],
  consumers: readonly OsmConsumer[],
  onProgress: OnShareDone = () => {},
): void {
  const sources = newestFirst(extracts);
  let walks = 0;
  const pass = (walk: (source: OsmSource, onWalkProgress: OnShareDone) => void) => {
    for (const source of sources) {
      walk(source, (share) => onProgress((walks + share) / (PASSES * sources.length)));
      walks++;
    }
  };

  const plan = new Plan(consumers);
  const seenRelations = new IdSet();
  pass((source, progress) =>
    source.relations((relation) => {
      if (!seenRelations.add(relation.id)) return;
      for (const consumer of consumers) consumer.relation?.(relation);
      plan.multipolygons.offer(relation, consumers);
    }, progress),
  );
  pass((source, progress) => source.ways(plan.considerWay, progress));

  const nodes = new NodeStore(plan.nodeIds);
  for (const consumer of consumers) consumer.start?.(nodes);
  const visitNode = nodeVisitor(nodes, consumers);
  pass((source, progress) => source.nodes(visitNode, progress));

  let ordinal = 0;
  pass((source, progress) =>
    source.ways((way) => {
      if (plan.wants(ordinal++)) deliverWay(way, nodes, consumers);
    }, progress),
  );
  plan.multipolygons.deliver(nodes);
  onProgress(1);
}
