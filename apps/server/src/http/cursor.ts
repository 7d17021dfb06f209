import { Refusal } from '@scenic/core/api/errors';
import type { Page } from '@scenic/core/api/paging';
import * as v from 'valibot';

/** The sort key of the last row of the page before, or nothing on the first page. */
export function readCursor<Key extends v.GenericSchema>(key: Key, cursor?: string): v.InferOutput<Key> | undefined {
  if (!cursor) return undefined;
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), key), Buffer.from(cursor, 'base64url').toString());
  if (parsed.success) return parsed.output;
  throw new Refusal('BAD_REQUEST', 'cursor: Expected the nextCursor of an earlier page', { field: 'cursor' });
}

/** Makes a page from up to `size + 1` rows: the extra one only tells that there are more. */
export function toPage<Row, Item>(
  rows: Row[],
  size: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const nextCursor =
    rows.length > size ? Buffer.from(JSON.stringify(keyOf(rows[size - 1]))).toString('base64url') : null;
  return { items: rows.slice(0, size).map(toItem), nextCursor };
}

const PositionKeySchema = v.tuple([v.pipe(v.number(), v.safeInteger())]);

/** For a list that runs newest first by an identity column: the position that the page starts below. */
export const readPositionCursor = (cursor: string | undefined): number =>
  readCursor(PositionKeySchema, cursor)?.[0] ?? Number.MAX_SAFE_INTEGER;
