import type { NodeStore } from './nodeStore';
import { assembleRings } from './rings';
import type { OsmConsumer, OsmRelation } from './types';

const isOutline = (role: string) => role === 'outer' || role === 'inner' || role === '';

/** The multipolygons that someone wants, waiting for the ways that outline them. */
export class Multipolygons {
  private readonly wanted: { relation: OsmRelation; takers: OsmConsumer[] }[] = [];
  private readonly nodeIdsByWay = new Map<number, readonly number[]>();

  offer(relation: OsmRelation, consumers: readonly OsmConsumer[]): void {
    const { tags } = relation;
    if (tags.type !== 'multipolygon' && tags.type !== 'boundary') return;
    const question = tags.type === 'boundary' ? 'wantsBoundary' : 'wantsArea';
    const takers = consumers.filter((consumer) => consumer[question]?.(tags));
    if (takers.length === 0) return;
    const members = relation.members.filter(({ type, role }) => type === 'way' && isOutline(role));
    this.wanted.push({ relation: { ...relation, members }, takers });
    for (const { ref } of members) this.nodeIdsByWay.set(ref, []);
  }

  needs(wayId: number): boolean {
    return this.nodeIdsByWay.has(wayId);
  }

  keep(wayId: number, nodeIds: readonly number[]): void {
    this.nodeIdsByWay.set(wayId, nodeIds);
  }

  deliver(nodes: NodeStore): void {
    for (const { relation, takers } of this.wanted) {
      const [outers, holes] = [false, true].map((isHole) => {
        const members = relation.members.filter(({ role }) => (role === 'inner') === isHole);
        const wayIds = [...new Set(members.map(({ ref }) => ref))];
        return assembleRings(
          wayIds.flatMap((id) => nodes.partsOf(this.nodeIdsByWay.get(id) ?? [])),
          isHole,
        );
      });
      if (outers.rings.length === 0) continue;
      const { id, tags } = relation;
      const rings = [...outers.rings, ...holes.rings];
      const isClipped = outers.isClipped || holes.isClipped;
      for (const taker of takers) taker.area?.({ type: 'relation', id, tags, rings, isClipped });
    }
  }
}
