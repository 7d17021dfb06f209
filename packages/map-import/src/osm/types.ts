export type Tags = Readonly<Record<string, string | undefined>>;
export type OsmType = 'node' | 'way' | 'relation';

export { E7 } from '@scenic/router';

export interface OsmNode {
  readonly id: number;
  /** As in `OsmLine.nodeIndexes`; -1 if no wanted way uses the node. */
  readonly index: number;
  readonly latE7: number;
  readonly lngE7: number;
  readonly tags: Tags;
}

export interface OsmLine {
  readonly nodeIds: readonly number[];
  /** Below `WayNodes.count` and in the order of the ids, so that facts about nodes fit in typed arrays. */
  readonly nodeIndexes: readonly number[];
  readonly latE7: readonly number[];
  readonly lngE7: readonly number[];
}

export interface OsmWay {
  readonly id: number;
  readonly tags: Tags;
  /** One part, unless the extract's edge cut nodes out of the way. Each has two or more nodes. */
  readonly parts: readonly OsmLine[];
}

/** Its last node repeats its first. It may wind either way. */
export interface OsmRing extends OsmLine {
  readonly isHole: boolean;
}

/** A closed way or a multipolygon. */
export interface OsmArea {
  readonly type: 'way' | 'relation';
  readonly id: number;
  readonly tags: Tags;
  /** Outer rings, then holes. */
  readonly rings: readonly OsmRing[];
  /** The extract lacks part of the outline, and straight lines stand in for it. */
  readonly isClipped: boolean;
}

export interface OsmMember {
  readonly type: OsmType;
  readonly ref: number;
  readonly role: string;
}

export interface OsmRelation {
  readonly id: number;
  readonly tags: Tags;
  readonly members: readonly OsmMember[];
}

/** The nodes of every way and area that some consumer wants. */
export interface WayNodes {
  readonly count: number;
  /** -1 for any other node. */
  indexOf(nodeId: number): number;
}

/**
 * One user of a shared read. Whatever the files' order, calls come as: every `relation`, `start`, every `node`,
 * ways and their areas, multipolygon areas. Each entity comes once, and what is passed may be kept.
 */
export interface OsmConsumer {
  relation?(relation: OsmRelation): void;
  start?(wayNodes: WayNodes): void;
  /** Only nodes with tags. */
  node?(node: OsmNode): void;
  wantsWay?(tags: Tags): boolean;
  way?(way: OsmWay): void;
  /** Asked of closed ways and of multipolygons. */
  wantsArea?(tags: Tags): boolean;
  /** Asked of boundary relations, which then come as areas. */
  wantsBoundary?(tags: Tags): boolean;
  area?(area: OsmArea): void;
}

/** Valid only during the visit. Tags and nodes are decoded when asked for. */
export interface RawWay {
  readonly id: number;
  tags(): Tags;
  nodeIds(): readonly number[];
}

export type NodeVisitor = (id: number, latE7: number, lngE7: number, tags: Tags | undefined) => void;
export type OnShareDone = (share: number) => void;

/** An extract that can be walked many times, always in the same order. */
export interface OsmSource {
  /** Among overlapping extracts the later edit wins; where files carry no times, the higher id does. */
  recency(): { readonly editedAtS: number; readonly highestId: number };
  nodes(visit: NodeVisitor, onProgress: OnShareDone): void;
  ways(visit: (way: RawWay) => void, onProgress: OnShareDone): void;
  relations(visit: (relation: OsmRelation) => void, onProgress: OnShareDone): void;
}
