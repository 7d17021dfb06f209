import { workerData } from 'node:worker_threads';
import { gzipSync } from 'node:zlib';
import { type Basemap, type BasemapFiles, type FontName, glyphRange, openBasemap, type TileId } from '@scenic/basemap';

const basemap = openBasemap(workerData as BasemapFiles);

const drawings = {
  vectorTile: (tile: TileId): Uint8Array => gzipSync(basemap.vectorTile(tile), { level: 4 }),
  terrainTile: (...args: Parameters<Basemap['terrainTile']>) => basemap.terrainTile(...args),
  picture: (...args: Parameters<Basemap['picture']>) => basemap.picture(...args),
  glyphs: (font: FontName, first: number): Uint8Array => gzipSync(glyphRange(font, first)),
};

export type Drawing = {
  [Name in keyof typeof drawings]: [Name, ...Parameters<(typeof drawings)[Name]>];
}[keyof typeof drawings];

export default function draw([name, ...args]: Drawing): Uint8Array | Promise<Uint8Array> {
  return (drawings[name] as (...given: unknown[]) => Uint8Array | Promise<Uint8Array>)(...args);
}
