import { createReadStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { type PlaceRow, PLACES_FILE, type VenueRow, VENUES_FILE } from '@scenic/map-import';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import type { MapBuild } from '../maps/builds';
import { termsOf, whereaboutsOf } from './search/terms';

/** Small enough that the embedded database, which does one thing at a time, keeps answering between batches. */
const BATCH_CHARS = 500_000;

async function* batchesOf<Row>(file: string): AsyncGenerator<Row[]> {
  let [batch, chars] = [[] as Row[], 0];
  for await (const line of createInterface({ input: createReadStream(file) })) {
    batch.push(JSON.parse(line));
    if ((chars += line.length) < BATCH_CHARS) continue;
    yield batch;
    [batch, chars] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function insertPlaces(db: Db, buildId: number, places: readonly PlaceRow[]): Promise<void> {
  const dictionary = new Set<string>();
  const rows = places.map((place) => {
    const whereabouts = whereaboutsOf(place);
    const { words, terms } = termsOf(place, whereabouts, buildId);
    for (const word of words) dictionary.add(word);
    return { ...place, whereabouts, terms: terms.join(' ') };
  });
  await sql`
    insert into places (build_id, place_id, kind, name, other_names, importance, town, whereabouts, lat, lng, point,
      phone, website, opening_hours, houses, terms)
    select ${buildId}, "placeId", kind, name, "otherNames", importance, town, whereabouts, lat, lng,
      case when kind <> 'street' then ST_Point(lng, lat)::geography end,
      phone, website, "openingHours", houses, array_to_tsvector(string_to_array(nullif(terms, ''), ' '))
    from json_to_recordset(${JSON.stringify(rows)}) as place ("placeId" text, kind text, name text, "otherNames" jsonb,
      importance smallint, town text, whereabouts text, lat float8, lng float8, phone text, website text,
      "openingHours" text, houses json, terms text)`.execute(db);
  await sql`
    insert into place_words select ${buildId}, string_to_table(${[...dictionary].sort().join(' ')}, ' ')
    on conflict do nothing`.execute(db);
}

async function insertVenues(db: Db, buildId: number, venues: readonly VenueRow[]): Promise<void> {
  await sql`
    insert into venues (build_id, id, name, kind, lat, lng, country, town, parking_capacity, perks, phone, website,
      opening_hours, road_score)
    select ${buildId}, * from json_to_recordset(${JSON.stringify(venues)}) as venue (id text, name text, kind text,
      lat float8, lng float8, country text, town text, "parkingCapacity" integer, perks text[], phone text,
      website text, "openingHours" text, "roadScore" real)`.execute(db);
}

/** Nothing reads these rows until the build becomes the active one. */
export async function loadPlaces(db: Db, build: MapBuild): Promise<void> {
  const file = (name: string) => path.join(build.folder, name);
  for await (const places of batchesOf<PlaceRow>(file(PLACES_FILE))) await insertPlaces(db, build.id, places);
  for await (const venues of batchesOf<VenueRow>(file(VENUES_FILE))) await insertVenues(db, build.id, venues);
  // The embedded database has no autovacuum to merge new index entries or to tell the planner about the rows.
  await sql`select gin_clean_pending_list('places_by_terms')`.execute(db);
  await sql`analyze places (build_id, kind, point), place_words, venues`.execute(db);
}
