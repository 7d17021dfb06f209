import type { LatLng } from '@scenic/core/geo/latLng';
import type { NearbyQuery } from '@scenic/core/places/contract';
import { type PlaceKind, type Poi, POI_CATEGORIES, type PoiCategory } from '@scenic/core/places/place';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import type { PlaceTables } from './tables';

export type PoiRow = Omit<Poi, 'openNow'>;
export type Circle = LatLng & { radiusM: number };

const POI_COLUMNS = sql`place_id, name, kind as category, lat, lng, town, phone, website, opening_hours`;

export const geographyOf = ({ lat, lng }: LatLng) => sql`ST_Point(${lng}, ${lat})::geography`;

/** Distances are on a sphere, as everywhere else in the product. */
function nearest<Row>(
  db: Db,
  buildId: number,
  columns: unknown,
  around: Circle,
  kinds: readonly PlaceKind[],
  limit: number,
) {
  const centre = geographyOf(around);
  return sql<Row & { distanceM: number }>`
    select ${columns}, round(point <-> ${centre}) as distance_m from places
    where build_id = ${buildId} and kind = any(${kinds}) and ST_DWithin(point, ${centre}, ${around.radiusM}, false)
    order by point <-> ${centre} limit ${limit}`.execute(db);
}

export async function selectNearbyPois(
  db: Db,
  buildId: number,
  query: NearbyQuery,
): Promise<(PoiRow & { distanceM: number })[]> {
  const kinds = query.categories.length > 0 ? query.categories : POI_CATEGORIES;
  return (await nearest<PoiRow>(db, buildId, POI_COLUMNS, { ...query, radiusM: query.radius }, kinds, query.limit))
    .rows;
}

type NamedRow = Pick<PlaceTables['places'], 'name' | 'otherNames' | 'kind' | 'town'>;

export async function selectNearestNamed(
  db: Db,
  buildId: number,
  around: Circle,
  kinds: readonly PlaceKind[],
): Promise<(NamedRow & { distanceM: number })[]> {
  const { rows } = await nearest<NamedRow>(db, buildId, sql`name, other_names, kind, town`, around, kinds, 20);
  return rows.filter(({ name }) => name);
}

/** A long line as one shape would make the index useless, so it comes as a chain of circles. */
export async function selectPoisInCircles(
  db: Db,
  buildId: number,
  circles: readonly Circle[],
  categories: readonly PoiCategory[],
): Promise<PoiRow[]> {
  const { rows } = await sql<PoiRow>`
    select distinct on (place_id) found.*
    from json_to_recordset(${JSON.stringify(circles)}) as circle (lat float8, lng float8, "radiusM" float8),
    lateral (
      select ${POI_COLUMNS} from places
      where build_id = ${buildId} and kind = any(${categories})
        and ST_DWithin(point, ST_Point(circle.lng, circle.lat)::geography, "radiusM", false)
      offset 0
    ) found`.execute(db);
  return rows;
}
