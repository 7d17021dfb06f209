import { FONT_NAMES, mapStyle, MAX_ZOOM, SCHEMES, TERRAIN_TILE, type TileId } from '@scenic/basemap';
import type { MeasuredLine } from '@scenic/core/geo/line';
import type { DownloadPlan } from '@scenic/core/offline/plan';
import type { Language } from '@scenic/core/profile/settings';
import type { Drawer } from '../tiles/drawer';
import { mapUrls } from '../tiles/paths';
import type { Drawing } from '../tiles/tiles.worker';
import { tilesAlong } from './tilesAlong';

/** A phone shows the longest route that can be downloaded whole at this zoom. */
const MIN_ZOOM = 4;
const SAMPLES_OF_A_KIND = 16;
/** Latin with its accents, Greek, Cyrillic, and punctuation. A label that lacks its glyphs can blank its whole tile. */
const GLYPH_RANGES = [0, 256, 512, 768, 1024, 8192];

interface MapFile {
  path: string;
  drawing: Drawing;
}

const zoomsBetween = (least: number, most: number) => Array.from({ length: most - least + 1 }, (_, i) => least + i);

const fill = (template: string, values: object) =>
  template.replace(/\{(\w+)\}/g, (_, name: string) => String(Reflect.get(values, name)));

export function filesAlong(line: MeasuredLine, { buildKey, terrainBounds }: Drawer): MapFile[][] {
  const urls = mapUrls('', buildKey, 'light');
  const tiles = zoomsBetween(MIN_ZOOM, MAX_ZOOM).flatMap((z) => tilesAlong(line, z));
  const hasTerrain = ({ z }: TileId) => terrainBounds && z >= TERRAIN_TILE.minZoom && z <= TERRAIN_TILE.maxZoom;
  return [
    tiles.map((tile) => ({ path: fill(urls.tiles, tile), drawing: ['vectorTile', tile] })),
    SCHEMES.flatMap((scheme) =>
      tiles.filter(hasTerrain).map((tile): MapFile => ({
        path: fill(mapUrls('', buildKey, scheme).terrain, tile),
        drawing: ['terrainTile', tile, scheme],
      })),
    ),
    GLYPH_RANGES.flatMap((first) =>
      FONT_NAMES.map((font): MapFile => ({
        path: fill(urls.glyphs, { fontstack: font, range: `${first}-${first + 255}` }),
        drawing: ['glyphs', font, first],
      })),
    ),
  ];
}

/** Tiles and glyphs are drawn gzipped and kept unpacked. A gzip file ends with its unpacked length. */
async function storedBytes(drawer: Drawer, { drawing }: MapFile): Promise<number> {
  const drawn = await drawer.draw(...drawing);
  return drawing[0] === 'terrainTile' ? drawn.length : Buffer.from(drawn.slice(-4)).readUInt32LE();
}

async function estimateBytes(drawer: Drawer, files: MapFile[]): Promise<number> {
  const stride = Math.ceil(files.length / SAMPLES_OF_A_KIND);
  const sizes = await Promise.all(files.filter((_, i) => i % stride === 0).map((file) => storedBytes(drawer, file)));
  return sizes.reduce((sum, bytes) => sum + (bytes * files.length) / sizes.length, 0);
}

/** What a device needs to draw the map along a line by itself. It is our own map, also where an underlay is set. */
export async function planMapDownload(drawer: Drawer, line: MeasuredLine, language: Language): Promise<DownloadPlan> {
  const { buildKey, terrainBounds } = drawer;
  const kinds = filesAlong(line, drawer);
  const sizes = await Promise.all(kinds.map((files) => estimateBytes(drawer, files)));
  const [light, dark] = (['light', 'dark'] as const).map((scheme) =>
    JSON.stringify(mapStyle({ scheme, language, terrainBounds, urls: mapUrls('', buildKey, scheme) })),
  );
  return {
    bytes: Math.round(sizes.reduce((sum, bytes) => sum + bytes)),
    paths: kinds.flat().map(({ path }) => path),
    styles: { light, dark },
  };
}
