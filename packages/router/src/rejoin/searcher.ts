import type { Pathfinder } from '../search/pathfinder';
import type { Found, Query } from '../search/query';

/** A `Pathfinder`, or its parts with another bound: a downloaded corridor has no hierarchy. */
export type Searcher = Pick<Pathfinder, 'graph' | 'index' | 'search' | 'boundFor'>;

/** Work that pauses every few milliseconds, so that a phone can draw in between. One runs on a searcher at a time. */
export type Sliced<Result> = Generator<void, Result, void>;

const EDGES_PER_SLICE = 100;

export function* findInSlices(searcher: Searcher, query: Query, bound = searcher.boundFor(query)): Sliced<Found[]> {
  yield;
  searcher.search.begin(query, bound);
  while (!searcher.search.advance(EDGES_PER_SLICE)) yield;
  return searcher.search.results();
}

export function runToEnd<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const slice = work.next();
    if (slice.done) return slice.value;
  }
}
