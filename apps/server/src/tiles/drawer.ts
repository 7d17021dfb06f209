import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { BasemapFiles } from '@scenic/basemap';
import type { Bounds } from '@scenic/core/geo/latLng';
import { BASEMAP_FILE, TERRAIN_FOLDER } from '@scenic/map-import';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';
import type { MapBuild } from '../maps/builds';
import { workerEntry } from '../packageFiles';
import { readShared } from '../routing/graphBuffer';
import type { Drawing } from './tiles.worker';

const CACHE_BYTES = 96 * 2 ** 20;

/** Draws one build's tiles and pictures in worker threads, and remembers the recent ones. */
export interface Drawer {
  buildKey: string;
  terrainBounds: Bounds | undefined;
  draw(...drawing: Drawing): Promise<Uint8Array>;
  close(): Promise<void>;
}

async function terrainAround([west, south, east, north]: Bounds, folder: string): Promise<Bounds | undefined> {
  const hasTerrain = (await readdir(folder)).some((file) => file.endsWith('.hgt'));
  return hasTerrain ? [Math.floor(west), Math.floor(south), Math.ceil(east), Math.ceil(north)] : undefined;
}

export async function startDrawer({
  key,
  folder,
  bounds,
}: Pick<MapBuild, 'key' | 'folder' | 'bounds'>): Promise<Drawer> {
  const terrainFolder = path.join(folder, TERRAIN_FOLDER);
  const files: BasemapFiles = { features: await readShared(path.join(folder, BASEMAP_FILE)), terrainFolder, bounds };
  const pool = new Piscina<Drawing, Uint8Array>({
    ...workerEntry('tiles/tiles'),
    workerData: files,
    // Each thread takes a second to load the world's outlines, so one is kept ready and none is let go.
    minThreads: 1,
    maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
    idleTimeout: Infinity,
    concurrentTasksPerWorker: 2,
    recordTiming: false,
  });
  pool.on('error', () => {});
  let lastPicture: Promise<unknown> = Promise.resolve();
  /** A list asks for thirty pictures at once. They take turns, so that the map above it does not wait for them all. */
  function run(drawing: Drawing): Promise<Uint8Array> {
    if (drawing[0] !== 'picture') return pool.run(drawing);
    const picture = lastPicture.then(() => pool.run(drawing));
    lastPicture = picture.catch(() => {});
    return picture;
  }
  const recent = new LRUCache<string, Uint8Array, { drawing: Drawing }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + 500,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => run(context.drawing),
  });
  return {
    buildKey: key,
    terrainBounds: await terrainAround(bounds, terrainFolder),
    draw: (...drawing) => recent.forceFetch(JSON.stringify(drawing), { context: { drawing } }),
    close: () => pool.close(),
  };
}
