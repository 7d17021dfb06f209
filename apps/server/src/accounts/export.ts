import { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../db/schema';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import { requireSession } from './access';

const EXPORTS: RateLimit = { points: 6, perS: 3600 };
const ROWS_AT_ONCE = 50;

/** These name the user in what is another's secret: who blocked or reported them, and what others were told. */
const NOT_THEIRS = ['blocks.blocked_id', 'reports.author_id', 'notifications.actor_id'];

/** What hangs on these is the club's, and not its owner's or an organiser's. */
const SHARED = ['clubs', 'group_drives'];

type Reference = Record<'child' | 'childColumn' | 'parent' | 'parentColumn', string>;

async function readReferences(db: Db): Promise<Reference[]> {
  const { rows } = await sql<Reference>`
    select conrelid::regclass::text as child, own.attname as child_column,
      confrelid::regclass::text as parent, other.attname as parent_column
    from pg_constraint
    join pg_attribute own on own.attrelid = conrelid and own.attnum = conkey[1]
    join pg_attribute other on other.attrelid = confrelid and other.attnum = confkey[1]
    where contype = 'f' and cardinality(conkey) = 1 and connamespace = current_schema()::regnamespace
    union
    select table_name::text, 'user_id', 'users', 'id' from information_schema.columns
    where table_schema = current_schema() and column_name = 'user_id'`.execute(db);
  return rows.filter(
    ({ parent, child, childColumn }) => !SHARED.includes(parent) && !NOT_THEIRS.includes(`${child}.${childColumn}`),
  );
}

/** Which rows of each table are the user's. It follows the foreign keys, so a new table needs no line here. */
async function ownRows(db: Db, userId: string): Promise<Map<string, RawBuilder<unknown>>> {
  const references = await readReferences(db);
  const filters = new Map<string, RawBuilder<unknown>>([['users', sql`id = ${userId}`]]);
  // A map's iteration reaches what is added on the way, so the parts of a user's things follow those things.
  for (const [owner, isOwn] of filters) {
    const children = references.filter(({ parent, child }) => parent === owner && !filters.has(child));
    for (const { child, childColumn, parentColumn } of children) {
      const refers = sql`${sql.id(childColumn)} in (select ${sql.id(parentColumn)} from ${sql.id(owner)} where ${isOwn})`;
      const earlier = filters.get(child);
      filters.set(child, earlier ? sql`(${earlier} or ${refers})` : refers);
    }
  }
  return filters;
}

async function* tableAsJson(db: Db, table: string, isOwn: RawBuilder<unknown>): AsyncGenerator<Uint8Array> {
  let after = '(0,0)';
  let separator = '\n';
  yield Buffer.from('[');
  for (;;) {
    const { rows } = await sql<{ place: string; json: string }>`
      select ctid::text as place, to_json(own)::text as json from ${sql.id(table)} own
      where ${isOwn} and ctid > ${after}::tid order by ctid limit ${ROWS_AT_ONCE}`.execute(db);
    for (const { place, json } of rows) {
      yield Buffer.from(separator + json);
      [after, separator] = [place, ',\n'];
    }
    if (rows.length < ROWS_AT_ONCE) break;
  }
  yield Buffer.from('\n]\n');
}

/** Piece by piece, so that memory stays small whatever the account holds. */
async function* zipAccount({ db, media }: Services, userId: string): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    ready.push(piece);
  });
  async function* add(entry: ZipDeflate | ZipPassThrough, pieces: AsyncIterable<Uint8Array>) {
    zip.add(entry);
    for await (const piece of pieces) {
      entry.push(piece);
      yield* ready.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }

  for (const [table, isOwn] of await ownRows(db, userId)) {
    yield* add(new ZipDeflate(`${table}.json`), tableAsJson(db, table, isOwn));
  }
  for (const { key } of await db.selectFrom('photos').select('key').where('ownerId', '=', userId).execute()) {
    yield* add(new ZipPassThrough(key), await media.getStream(key));
  }
  zip.end();
  yield* ready;
}

export function addAccountExport(app: FastifyInstance, services: Services): void {
  app.get('/me/export', { config: { isApi: true } }, async (request, reply) => {
    const { userId } = await requireSession(services, request);
    await services.limits.spend(EXPORTS, userId);
    return reply
      .headers({ 'content-disposition': 'attachment; filename="scenic-data.zip"', 'cache-control': 'no-store' })
      .type('application/zip')
      .send(Readable.from(zipAccount(services, userId), { objectMode: false }));
  });
}
