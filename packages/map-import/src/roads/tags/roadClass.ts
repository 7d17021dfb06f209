import { RoadClass } from '@scenic/router';
import type { Tags } from '../../osm/types';

const CLASS_BY_HIGHWAY = new Map<string, RoadClass>([
  ...(['motorway', 'trunk', 'primary', 'secondary', 'tertiary'] as const).flatMap((name): [string, RoadClass][] => [
    [name, RoadClass[name]],
    [`${name}_link`, RoadClass[name]],
  ]),
  ['unclassified', RoadClass.unclassified],
  ['residential', RoadClass.residential],
  ['road', RoadClass.residential],
  ['living_street', RoadClass.livingStreet],
  ['service', RoadClass.service],
  ['track', RoadClass.track],
]);

const PATHS = new Set(['pedestrian', 'footway', 'path', 'cycleway', 'bridleway']);

/** Not made for motor vehicles, and open to them only where a tag says so. */
export const isPath = ({ highway = '' }: Tags): boolean => PATHS.has(highway);

export const isFerry = ({ route, highway }: Tags): boolean =>
  !highway && (route === 'ferry' || route === 'shuttle_train');

/** Undefined for what is not a road: steps, building sites, squares drawn as areas. */
export function roadClassOf(tags: Tags): RoadClass | undefined {
  if (isFerry(tags)) return RoadClass.ferry;
  if (!tags.highway || tags.area === 'yes') return undefined;
  if (!isPath(tags)) return CLASS_BY_HIGHWAY.get(tags.highway);
  const namesVehicles = Object.keys(tags).some((key) => /^(motor|vehicle)/.test(key) && tags[key] !== 'no');
  return namesVehicles ? RoadClass.service : undefined;
}
