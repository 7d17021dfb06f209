import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmData } from '../memorySource';
import { GROUP } from '../pbf/block';
import { E7, type Tags } from '../types';

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

export function frame(type: string, content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (values: readonly number[]) => values.map((value, i) => value - (values[i - 1] ?? 0));

type StringId = (text: string) => number;

function block<Entity extends { tags?: Tags }>(
  kind: number,
  entities: readonly Entity[],
  write: (pbf: PbfWriter, entity: Entity, stringId: StringId) => void,
): Buffer {
  const strings = new Map([['', 0]]);
  const stringId: StringId = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const writeEntity = (entity: Entity, pbf: PbfWriter) => {
    const tags = Object.entries(entity.tags ?? {}).filter((tag): tag is [string, string] => tag[1] !== undefined);
    write(pbf, entity, stringId);
    for (const side of [0, 1]) {
      pbf.writePackedVarint(
        2 + side,
        tags.map((tag) => stringId(tag[side])),
      );
    }
  };
  const group = message((pbf) => entities.forEach((entity) => pbf.writeMessage(kind, writeEntity, entity)));
  const table = message((pbf) => [...strings.keys()].forEach((text) => pbf.writeStringField(1, text)));
  return frame(
    'OSMData',
    message((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    }),
  );
}

/** A small but valid `.osm.pbf`. It has plain nodes and puts them last, which real extracts never exercise. */
export function toPbf({ nodes, ways, relations = [], editedAtS = 0 }: OsmData): Buffer {
  const header = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeVarintField(32, editedAtS);
  });
  return Buffer.concat([
    frame('OSMHeader', header),
    block(GROUP.ways, ways, (pbf, { id, nodeIds }) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedSVarint(8, deltas(nodeIds));
    }),
    block(GROUP.relations, relations, (pbf, { id, members }, stringId) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => stringId(role)),
      );
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => ['node', 'way', 'relation'].indexOf(type)),
      );
    }),
    block(GROUP.nodes, nodes, (pbf, { id, lat, lng }) => {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, Math.round(lat * E7));
      pbf.writeSVarintField(9, Math.round(lng * E7));
    }),
  ]);
}
