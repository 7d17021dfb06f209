import * as v from 'valibot';

/** A number in a query string. Clients pass a number; the server receives its text. */
export const queryNumber = <Schema extends v.GenericSchema<number>>(schema: Schema) =>
  v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.trim(), v.nonEmpty('Expected a number'))]),
    v.transform((value): number => Number(value)),
    v.number('Expected a number'),
    schema,
  );

/** A list in a query string, by commas or by repeating the name. */
export const queryList = <Item extends v.GenericSchema<string, unknown>>(item: Item) =>
  v.pipe(
    v.union([v.string(), v.array(v.string())]),
    v.transform((value): string[] =>
      [value]
        .flat()
        .flatMap((part) => part.split(','))
        .map((part) => part.trim())
        .filter(Boolean),
    ),
    v.maxLength(50),
    v.array(item),
  );
