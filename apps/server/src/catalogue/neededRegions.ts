import { Refusal } from '@scenic/core/api/errors';
import { wordsOf } from '@scenic/core/places/words';
import type { Db } from '../db/schema';
import type { CatalogueEntry } from './content';

const MAX_SUGGESTIONS = 5;

const keyOf = (text: string) => wordsOf(text).join('');
const keysOf = ({ id, name, names }: CatalogueEntry) => [id, name, ...Object.values(names)].map(keyOf);

/** By its id, by its name in any language, or by a part of those that only one route has. */
export function findEntry(catalogue: CatalogueEntry[], given: string): CatalogueEntry {
  const wanted = keyOf(given);
  const exact = catalogue.find((entry) => keysOf(entry).includes(wanted));
  if (exact) return exact;
  const alike = catalogue.filter((entry) => keysOf(entry).some((key) => key.includes(wanted)));
  if (alike.length === 1) return alike[0];
  const ids = alike.slice(0, MAX_SUGGESTIONS).map(({ id }) => id);
  throw new Refusal(
    'NOT_FOUND',
    `There is no curated route "${given}".${ids.length > 0 ? ` Similar: ${ids.join(', ')}` : ''}`,
  );
}

/** The regions of those routes that cannot be driven yet, however the map of the others was installed. */
export async function neededRegions(db: Db, entries: CatalogueEntry[]): Promise<string[]> {
  const drivable = await db
    .selectFrom('routes')
    .select('id')
    .where('source', '=', 'curated')
    .where('navigable', '=', true)
    .execute();
  const ids = new Set(drivable.map(({ id }) => id));
  return [...new Set(entries.filter(({ id }) => !ids.has(id)).map(({ mapRegion }) => mapRegion))];
}
