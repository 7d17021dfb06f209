import { Refusal } from '@scenic/core/api/errors';
import { PbfReader } from 'pbf';
import { badFile } from '../badFile';
import type { OnShareDone, OsmSource } from '../types';
import { type BlobPlace, damaged, listBlobs, unpackBlob, withFile } from './blobs';
import { Block, GROUP } from './block';
import { decodeNodes, decodeRelations, decodeWayNodeIds, decodeWayTags, latestEditS, locateWays } from './entities';

const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

/** Runs a decoding step. Only those are wrapped, so that a consumer's bug is never blamed on the file. */
type Decode = <Result>(step: () => Result) => Result;

const decoder =
  (file: string, blob: BlobPlace): Decode =>
  (step) => {
    try {
      return step();
    } catch (error) {
      throw error instanceof Refusal ? error : damaged(file, blob.offset);
    }
  };

/** Refuses features that we cannot read, and returns the time of the snapshot, or 0. */
function readHeader(file: string, bytes: Uint8Array): number {
  const pbf = new PbfReader(bytes);
  let snapshotS = 0;
  for (let field = pbf.nextField(); field; field = pbf.nextField()) {
    if (field === 32) snapshotS = pbf.readVarint(true);
    if (field !== 4 && field !== 5) continue;
    const feature = pbf.readString();
    if (field === 4 ? !KNOWN_FEATURES.includes(feature) : feature === 'LocationsOnWays') {
      throw badFile(file, `uses the PBF feature "${feature}", which is not supported. Import a plain extract.`);
    }
  }
  return snapshotS;
}

export function pbfSource(file: string, fileSize: number): OsmSource {
  const [header, ...others] = withFile(file, (fd) => listBlobs(file, fd, fileSize));
  const snapshotS = withFile(file, (fd) => decoder(file, header)(() => readHeader(file, unpackBlob(file, fd, header))));
  const blobs = others.filter(({ type }) => type === 'OSMData');
  if (blobs.length === 0) throw badFile(file, 'holds no map data.');

  /** Learnt on the first walk, so that later ones unpack only the blocks that they need. */
  const kindsByBlob = new Map<BlobPlace, number[]>();

  function walk(kinds: number[], visit: (block: Block, decode: Decode) => void, onProgress?: OnShareDone): void {
    const due = blobs.filter((blob) => kindsByBlob.get(blob)?.some((kind) => kinds.includes(kind)) ?? true);
    withFile(file, (fd) => {
      due.forEach((blob, position) => {
        const decode = decoder(file, blob);
        const block = decode(() => new Block(unpackBlob(file, fd, blob)));
        kindsByBlob.set(
          blob,
          block.groups.map(({ kind }) => kind),
        );
        visit(block, decode);
        onProgress?.((position + 1) / due.length);
      });
    });
  }

  return {
    recency() {
      const recency = { editedAtS: snapshotS, highestId: 0 };
      walk(Object.values(GROUP), (block, decode) =>
        decode(() => {
          recency.editedAtS = Math.max(recency.editedAtS, latestEditS(block));
          for (const { id } of locateWays(block)) recency.highestId = Math.max(recency.highestId, id);
        }),
      );
      return recency;
    },
    nodes(visit, onProgress) {
      const visitBlock = (block: Block, decode: Decode) => {
        const { ids, latE7, lngE7, tags } = decode(() => decodeNodes(block));
        for (let i = 0; i < ids.length; i++) visit(ids[i], latE7[i], lngE7[i], tags[i]);
      };
      walk([GROUP.nodes, GROUP.denseNodes], visitBlock, onProgress);
    },
    ways(visit, onProgress) {
      const visitBlock = (block: Block, decode: Decode) => {
        const pbf = block.readerAt(0);
        for (const way of decode(() => locateWays(block))) {
          visit({
            id: way.id,
            tags: () => decode(() => decodeWayTags(block, pbf, way)),
            nodeIds: () => decode(() => decodeWayNodeIds(pbf, way)),
          });
        }
      };
      walk([GROUP.ways], visitBlock, onProgress);
    },
    relations(visit, onProgress) {
      const visitBlock = (block: Block, decode: Decode) => {
        for (const relation of decode(() => decodeRelations(block))) visit(relation);
      };
      walk([GROUP.relations], visitBlock, onProgress);
    },
  };
}
