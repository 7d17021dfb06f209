import { grown } from '@scenic/router';

/** A column of numbers whose length is not known in advance. */
export class Growing<Column extends Uint32Array | Int32Array> {
  length = 0;
  /** Longer than `length`, and replaced as it grows. */
  values: Column;

  constructor(Type: new (length: number) => Column) {
    this.values = new Type(64);
  }

  push(value: number): void {
    if (this.length === this.values.length) this.values = grown(this.values);
    this.values[this.length++] = value;
  }

  view(): Column {
    return this.values.subarray(0, this.length) as Column;
  }
}

/** Sorts the items `0..count` into groups. Group g is `items[first[g]]` up to just before `items[first[g + 1]]`. */
export function groupBy(
  count: number,
  groupCount: number,
  groupOf: (item: number) => number,
): { first: Uint32Array; items: Uint32Array } {
  const first = new Uint32Array(groupCount + 1);
  for (let item = 0; item < count; item++) first[groupOf(item)]++;
  for (let group = 1; group <= groupCount; group++) first[group] += first[group - 1];
  const items = new Uint32Array(count);
  for (let item = count - 1; item >= 0; item--) items[--first[groupOf(item)]] = item;
  return { first, items };
}

/** Numbers values in the order in which they are first met. */
export class Numbering<Value> {
  readonly values: Value[] = [];
  private readonly numbers = new Map<string, number>();

  numberOf(key: string, create: () => Value): number {
    let number = this.numbers.get(key);
    if (number === undefined) this.numbers.set(key, (number = this.values.push(create()) - 1));
    return number;
  }
}
