import type { Span } from '@scenic/core/routing/directions';

/** The first index at which `isBeyond` holds, in a list where it then holds for good; else the length. */
export function firstIndex<Item>(items: readonly Item[], isBeyond: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBeyond(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The span that holds `atM`, or starts within `aheadM` of it. */
export function spanAt<Item extends Span>(spans: readonly Item[], atM: number, aheadM = 0): Item | undefined {
  const span = spans.at(firstIndex(spans, ({ toM }) => toM > atM));
  return span && span.fromM <= atM + aheadM ? span : undefined;
}
