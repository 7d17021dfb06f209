import path from 'node:path';

export type SourceOrigin =
  | { type: 'file'; path: string; modifiedMs: number }
  /** `asked` is how the user named the region, so that `serve --region` knows it again without the network. */
  | { type: 'download'; region: string; asked: string[] }
  | { type: 'starter' };

/** A file that the map is built from, kept in the data folder. */
export interface MapSource {
  /** What `maps list` shows and `maps remove` takes: `andorra`, or `N42E001` for an elevation tile. */
  name: string;
  kind: 'roads' | 'elevation';
  /** Of its content. It is kept as `sources/HASH/FILENAME`. */
  hash: string;
  fileName: string;
  bytes: number;
  origin: SourceOrigin;
}

/** A file that is about to become a source. */
export interface NewSource extends Pick<MapSource, 'name' | 'kind' | 'origin'> {
  file: string;
}

const ROADS_ENDING = /(\.osm)?\.(pbf|geojson)$/i;
const ELEVATION_ENDING = /\.hgt(\.zip|\.gz)?$|^[ns]\d\d[ew]\d{3}.*\.(zip|gz)$/i;
const TILE_NAME = /[ns]\d\d[ew]\d{3}/i;
/** What Geofabrik and browsers add to a region's name: `andorra-latest (1)`, `andorra-250131`. */
const EDITION = /(-latest|-\d{6})?(\.osm)?( ?\(\d+\))?$/;
/** Names that say nothing of the region, so that two such files are not taken for editions of one. */
const GENERIC_NAME = /^(map|roads?|data|export|extract|region|area|input|out(put)?|osm|latest|planet)?$/;

export function kindOfFile(file: string): MapSource['kind'] | undefined {
  const fileName = path.basename(file);
  if (ROADS_ENDING.test(fileName)) return 'roads';
  return ELEVATION_ENDING.test(fileName) ? 'elevation' : undefined;
}

export const withFolderName = (name: string, file: string): string =>
  [path.basename(path.dirname(file)).toLowerCase(), name].filter(Boolean).join('-');

export function nameOfFile(file: string): string {
  const fileName = path.basename(file);
  if (kindOfFile(file) === 'elevation') return TILE_NAME.exec(fileName)?.[0].toUpperCase() ?? fileName;
  const name = fileName.replace(ROADS_ENDING, '').toLowerCase().replace(EDITION, '');
  return GENERIC_NAME.test(name) ? withFolderName(name, file) : name;
}

export const hasRoads = (sources: Pick<MapSource, 'kind'>[]): boolean => sources.some(({ kind }) => kind === 'roads');

export const isFromStarter = ({ origin }: Pick<MapSource, 'origin'>): boolean => origin.type === 'starter';
