import { Refusal } from '@scenic/core/api/errors';
import type { Page } from '@scenic/core/api/paging';
import type { VenueQuery } from '@scenic/core/places/contract';
import type { Venue } from '@scenic/core/places/place';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { withOpenNow } from './openingHours';
import { geographyOf } from './queries';

const PAGE_SIZE = 50;

/** The curators' venues, and the active map's proposals that none of those replaces. */
const visibleVenues = (db: Db, buildId: number | undefined) =>
  db.selectFrom('venues').where(sql<boolean>`(build_id is null or (build_id = ${buildId ?? null} and not exists (
    select from venues curated where curated.id = venues.id and curated.build_id is null)))`);

export async function listVenues(db: Db, buildId: number | undefined, query: VenueQuery): Promise<Page<Venue>> {
  const { country, kind, lat, lng, cursor = '0' } = query;
  if (!/^\d{1,9}$/.test(cursor)) throw new Refusal('BAD_REQUEST', 'The cursor is not one that this list gave out.');
  const order =
    lat !== undefined && lng !== undefined
      ? sql`ST_Point(lng, lat)::geography <-> ${geographyOf({ lat, lng })}`
      : sql`build_id is not null, road_score + 0.03 * (cardinality(perks) + num_nonnulls(parking_capacity, opening_hours, website)) desc`;
  const rows = await visibleVenues(db, buildId)
    .select([
      'id',
      'name',
      'kind',
      'lat',
      'lng',
      'country',
      'town',
      'parkingCapacity',
      'perks',
      'phone',
      'website',
      'openingHours',
    ])
    .select(sql<Venue['source']>`case when build_id is null then 'curated' else 'map' end`.as('source'))
    .$if(country.length > 0, (select) => select.where('country', 'in', country))
    .$if(kind !== undefined, (select) => select.where('kind', '=', kind!))
    .orderBy(order)
    .orderBy('id')
    .offset(Number(cursor))
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    items: rows.slice(0, PAGE_SIZE).map(withOpenNow),
    nextCursor: rows.length > PAGE_SIZE ? String(Number(cursor) + PAGE_SIZE) : null,
  };
}

export async function listVenueCountries(db: Db, buildId: number | undefined): Promise<string[]> {
  const rows = await visibleVenues(db, buildId).select('country').distinct().orderBy('country').execute();
  return rows.flatMap(({ country }) => country ?? []);
}
