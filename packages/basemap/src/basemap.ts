import type { Bounds } from '@scenic/core/geo/latLng';
import path from 'node:path';
import sharp from 'sharp';
import { clipFeatures } from './features/clip';
import { type Feature, LAYERS } from './features/feature';
import { type FeatureStore, openFeatureStore } from './features/featureStore';
import { createLand } from './land/land';
import { loadWorld } from './land/world';
import { drawPicture, type PictureSize } from './picture';
import { MAP_COLORS, type Scheme } from './style/colors';
import { TERRAIN_TILE } from './style/style';
import { hillshade } from './terrain/hillshade';
import { openTerrain, OVERVIEW_FOLDER } from './terrain/terrain';
import { encodeTile } from './vectorTile';
import { boundsBox, type Box, ringAround, TILE_PX, tileBox, type TileId, widened, worldWidthM } from './view';

export interface BasemapFiles {
  /** What a `FeatureWriter` wrote. */
  features: ArrayBufferLike;
  terrainFolder: string;
  bounds: Bounds;
}

export interface Basemap {
  vectorTile(tile: TileId): Uint8Array;
  /** A WebP with transparency. */
  terrainTile(tile: TileId, scheme: Scheme): Promise<Uint8Array>;
  /** A WebP of exactly these bounds. */
  picture(bounds: Bounds, size: PictureSize, scheme: Scheme): Promise<Uint8Array>;
}

/** Of a tile's width: wide lines and labels reach this far in from its neighbours. */
const TILE_BUFFER = 1 / 32;
/** Closer in, the world's borders are visibly off. */
const ROUGH_UNTIL_ZOOM = 9;
const OVERVIEW_FROM_PIXEL_M = 300;
const UNSHADED_FROM_PIXEL_M = 4000;
const DRAWN_LAYERS = LAYERS.filter((layer) => layer !== 'coast');

let world: FeatureStore | undefined;

export function openBasemap({ features: buffer, terrainFolder, bounds }: BasemapFiles): Basemap {
  const outlines = (world ??= loadWorld());
  const features = openFeatureStore(buffer);
  const terrain = openTerrain(terrainFolder, { fillsVoids: true });
  const overview = openTerrain(path.join(terrainFolder, OVERVIEW_FOLDER), { fillsVoids: true });
  const landIn = createLand({ features, world: outlines, terrain, region: boundsBox(bounds) });

  function featuresIn(view: Box, zoom: number): Feature[] {
    const box = widened(view, (view[2] - view[0]) * TILE_BUFFER);
    const sea: Feature = { layer: 'sea', properties: {}, parts: [ringAround(box)] };
    const rough = zoom < ROUGH_UNTIL_ZOOM ? outlines.within(box, zoom, ['border', 'label']) : [];
    return clipFeatures([sea, ...landIn(box, zoom), ...rough, ...features.within(box, zoom, DRAWN_LAYERS)], box);
  }

  function shade(box: Box, { width, height }: PictureSize, scheme: Scheme): Uint8Array {
    const pixelM = ((box[2] - box[0]) / width) * worldWidthM((box[1] + box[3]) / 2);
    if (pixelM > UNSHADED_FROM_PIXEL_M) return new Uint8Array(4 * width * height);
    return hillshade(pixelM > OVERVIEW_FROM_PIXEL_M ? overview : terrain, box, width, height, MAP_COLORS[scheme]);
  }

  return {
    vectorTile: (tile) => encodeTile(featuresIn(tileBox(tile), tile.z), tileBox(tile)),
    terrainTile(tile, scheme) {
      const size = { width: TERRAIN_TILE.px, height: TERRAIN_TILE.px };
      return sharp(shade(tileBox(tile), size, scheme), { raw: { ...size, channels: 4 } })
        .webp({ quality: 60, alphaQuality: 90, effort: 1 })
        .toBuffer();
    },
    picture(pictureBounds, size, scheme) {
      const box = boundsBox(pictureBounds);
      const longerSide = Math.max(box[2] - box[0], box[3] - box[1]);
      const zoom = Math.max(0, Math.round(Math.log2(Math.max(size.width, size.height) / TILE_PX / longerSide)));
      return drawPicture(featuresIn(box, zoom), shade(box, size, scheme), box, size, MAP_COLORS[scheme]);
    },
  };
}
