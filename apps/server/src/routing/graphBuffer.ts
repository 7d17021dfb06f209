import { open } from 'node:fs/promises';
import path from 'node:path';
import { GRAPH_FILE } from '@scenic/map-import';

const READ_BYTES = 1 << 28;

/** A build's road graph in memory that every routing thread can view. */
export const loadGraphBuffer = (folder: string): Promise<SharedArrayBuffer> =>
  readShared(path.join(folder, GRAPH_FILE));

export async function readShared(filePath: string): Promise<SharedArrayBuffer> {
  const file = await open(filePath);
  try {
    const buffer = new SharedArrayBuffer((await file.stat()).size);
    for (let at = 0; at < buffer.byteLength;) {
      const piece = new Uint8Array(buffer, at, Math.min(READ_BYTES, buffer.byteLength - at));
      const { bytesRead } = await file.read(piece, 0, piece.length, at);
      if (bytesRead === 0) throw new Error('A map file shrank while it was read');
      at += bytesRead;
    }
    return buffer;
  } finally {
    await file.close();
  }
}
