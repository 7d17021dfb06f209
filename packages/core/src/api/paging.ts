import * as v from 'valibot';

export const CursorSchema = v.optional(v.pipe(v.string(), v.maxLength(200)));

export const pageOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), nextCursor: v.nullable(v.string()) });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
