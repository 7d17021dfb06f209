import type { Bounds, LatLng } from '@scenic/core/geo/latLng';
import type { Difficulty, RoadType } from '@scenic/core/routing/options';

export interface RouteFilters {
  name: string;
  country: string[];
  difficulty: Difficulty[];
  roadType: RoadType[];
  /** Puts the nearest first. */
  near: LatLng | null;
  /** Keeps only the routes that reach into this view of the map. */
  area: Bounds | null;
}

export const NO_FILTERS: RouteFilters = { name: '', country: [], difficulty: [], roadType: [], near: null, area: null };

const MAX_NAME_LENGTH = 80;

const joined = (values: readonly (string | number)[] | null) => values?.join(',') || undefined;

/** Sorting by distance needs no more than about a kilometre, so no more leaves the device. */
const coarse = (degrees: number) => Number(degrees.toFixed(2));

export function queryOf({ name, country, difficulty, roadType, near, area }: RouteFilters) {
  return {
    q: name.trim().slice(0, MAX_NAME_LENGTH) || undefined,
    country: joined(country),
    difficulty: joined(difficulty),
    roadType: joined(roadType),
    lat: near ? coarse(near.lat) : undefined,
    lng: near ? coarse(near.lng) : undefined,
    bounds: joined(area && area.map((degrees) => degrees.toFixed(4))),
  };
}

export const narrowsDown = (filters: RouteFilters): boolean =>
  Object.values(queryOf({ ...filters, near: null })).some((value) => value !== undefined);
