import { closeSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { badFile } from '../badFile';

/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const OTHER_COMPRESSION: Record<number, string | undefined> = { 4: 'LZMA', 5: 'bzip2', 6: 'LZ4', 7: 'Zstandard' };
const REWRITE = 'Rewrite it with "osmium cat FILE -o NEW.osm.pbf".';

export interface BlobPlace {
  readonly type: string;
  readonly offset: number;
  readonly size: number;
}

export const damaged = (file: string, offset: number): Error =>
  badFile(file, `is damaged near byte ${offset}. Download it again.`);

export function withFile<Result>(file: string, use: (fd: number) => Result): Result {
  const fd = openSync(file, 'r');
  try {
    return use(fd);
  } finally {
    closeSync(fd);
  }
}

function readAt(fd: number, offset: number, size: number): Buffer {
  const bytes = Buffer.allocUnsafe(size);
  return bytes.subarray(0, readSync(fd, bytes, 0, size, offset));
}

function wrongKind(file: string, fd: number): Error {
  const start = readAt(fd, 0, 512).toString('latin1');
  if (/<!doctype html|<html/i.test(start)) return badFile(file, 'is a web page, not a map: its download failed.');
  if (/<\?xml|<osm/.test(start)) return badFile(file, `is XML, not an OSM PBF file. ${REWRITE}`);
  if (/^(PK|BZh|\u001f\u008b)/.test(start))
    return badFile(file, 'is an archive, not an OSM PBF file. Unpack it first.');
  return badFile(file, 'is not an OSM PBF file.');
}

function parseHeader(bytes: Buffer): { type: string; size: number } | undefined {
  const header = { type: '', size: -1 };
  try {
    const pbf = new PbfReader(bytes);
    for (let field = pbf.nextField(); field; field = pbf.nextField()) {
      if (field === 1) header.type = pbf.readString();
      else if (field === 3) header.size = pbf.readVarint();
    }
  } catch {
    return undefined;
  }
  return header.type && header.size >= 0 && header.size <= MAX_BLOCK_BYTES ? header : undefined;
}

/** Walks the file's frames without unpacking them, so that a cut-off download is found at once. */
export function listBlobs(file: string, fd: number, fileSize: number): BlobPlace[] {
  const blobs: BlobPlace[] = [];
  const cutShort = () => badFile(file, `is truncated: it ends inside a block, at byte ${fileSize}. Download it again.`);
  for (let offset = 0; offset < fileSize;) {
    const unreadable = () => (offset === 0 ? wrongKind(file, fd) : damaged(file, offset));
    if (offset + 4 > fileSize) throw offset === 0 ? unreadable() : cutShort();
    const headerSize = readAt(fd, offset, 4).readUInt32BE();
    if (headerSize > MAX_HEADER_BYTES) throw unreadable();
    if (offset + 4 + headerSize > fileSize) throw cutShort();
    const header = parseHeader(readAt(fd, offset + 4, headerSize));
    if (!header || (offset === 0 && header.type !== 'OSMHeader')) throw unreadable();
    offset += 4 + headerSize;
    if (offset + header.size > fileSize) throw cutShort();
    blobs.push({ ...header, offset });
    offset += header.size;
  }
  return blobs;
}

export function unpackBlob(file: string, fd: number, { offset, size }: BlobPlace): Uint8Array {
  const pbf = new PbfReader(readAt(fd, offset, size));
  let rawSize = 0;
  for (let field = pbf.nextField(); field; field = pbf.nextField()) {
    if (field === 1) return pbf.readBytes();
    if (field === 2) rawSize = pbf.readVarint();
    if (field === 3) {
      // One output buffer of the stated size spares zlib a copy.
      const chunkSize = Math.min(MAX_BLOCK_BYTES, rawSize) + 1024;
      return inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES, chunkSize });
    }
    if (OTHER_COMPRESSION[field])
      throw badFile(file, `is packed with ${OTHER_COMPRESSION[field]}, not zlib. ${REWRITE}`);
  }
  throw damaged(file, offset);
}
