import type { Layer } from '@scenic/basemap';
import type { Tags } from '../osm/types';

/** How something is drawn, and from which zoom level. */
export interface Drawn {
  layer: Layer;
  kind?: string;
  minZoom: number;
}

type Table = ReadonlyMap<string | undefined, readonly [kind: string, minZoom: number]>;
const table = (rows: Record<string, [string, number]>): Table => new Map(Object.entries(rows));

const ROADS = table({
  motorway: ['motorway', 5],
  trunk: ['primary', 6],
  primary: ['primary', 7],
  secondary: ['secondary', 8],
  tertiary: ['tertiary', 9],
  motorway_link: ['secondary', 11],
  trunk_link: ['tertiary', 11],
  primary_link: ['tertiary', 11],
  secondary_link: ['tertiary', 12],
  tertiary_link: ['tertiary', 12],
  unclassified: ['lane', 11],
  road: ['minor', 12],
  residential: ['minor', 12],
  living_street: ['minor', 13],
  service: ['service', 14],
  track: ['track', 13],
});
const WATERWAYS = table({ river: ['river', 8], canal: ['river', 11], stream: ['stream', 13] });
const COVERS = table({
  forest: ['wood', 7],
  wood: ['wood', 7],
  residential: ['town', 8],
  commercial: ['town', 10],
  retail: ['town', 10],
  industrial: ['town', 10],
  park: ['grass', 11],
  vineyard: ['grass', 10],
  scrub: ['grass', 10],
  heath: ['grass', 9],
  bare_rock: ['rock', 9],
  scree: ['rock', 10],
  glacier: ['ice', 7],
});
const PLACES = table({
  city: ['city', 5],
  town: ['town', 8],
  village: ['village', 10],
  suburb: ['hamlet', 12],
  hamlet: ['hamlet', 12],
  neighbourhood: ['hamlet', 14],
});

const drawn = (layer: Layer, row: ReturnType<Table['get']>): Drawn | undefined =>
  row && { layer, kind: row[0], minZoom: row[1] };

export const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';

export function lineDrawn(tags: Tags): Drawn | undefined {
  if (tags.natural === 'coastline') return { layer: 'coast', minZoom: 0 };
  if (tags.highway && tags.area !== 'yes') return drawn('road', ROADS.get(tags.highway));
  if (tags.route === 'ferry') return { layer: 'road', kind: 'ferry', minZoom: 9 };
  if (tags.boundary === 'administrative' && tags.admin_level === '2')
    return { layer: 'border', kind: 'exact', minZoom: 9 };
  if (isSet(tags.tunnel)) return undefined;
  if (tags.railway === 'rail' && !tags.service) return { layer: 'road', kind: 'rail', minZoom: 11 };
  return drawn('waterway', WATERWAYS.get(tags.waterway));
}

export function areaDrawn({ natural, landuse, leisure, waterway }: Tags): Drawn | undefined {
  if (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir') return { layer: 'water', minZoom: 4 };
  return drawn('cover', COVERS.get(landuse) ?? COVERS.get(natural) ?? COVERS.get(leisure));
}

/** A pass is named early only where a road crosses it. */
export function pointDrawn(tags: Tags, isOnWay: boolean): Drawn | undefined {
  if (tags.mountain_pass === 'yes') return { layer: 'label', kind: 'pass', minZoom: isOnWay ? 10 : 13 };
  if (tags.natural === 'peak' || tags.natural === 'volcano') return { layer: 'label', kind: 'peak', minZoom: 11 };
  return drawn('label', PLACES.get(tags.place));
}
