import { Refusal } from '@scenic/core/api/errors';
import type { LineCheck, PlannedLine, Reroute, RerouteRequest } from '@scenic/core/routing/requests';
import { readGraph } from '../graph/graphFile';
import { reroute } from '../rejoin/reroute';
import type { Searcher, Sliced } from '../rejoin/searcher';
import { checkLine } from '../rejoin/storedLine';
import type { Bound, Query } from '../search/query';
import { Search } from '../search/search';
import { SegmentIndex } from '../search/segmentIndex';

/** A driver with no kept road this near is on one that was left out, and a route from elsewhere would mislead. */
const ON_KEPT_ROAD_M = 150;

/** The roads of one download. They serve one request at a time. */
export interface Corridor {
  reroute(request: RerouteRequest): Sliced<Reroute>;
  check(request: PlannedLine): Sliced<LineCheck>;
}

/** The corridor is narrow, so a search needs no guidance but the cost that awaits it at any arrival. */
function cheapestArrival({ to }: Query): Bound {
  const least = to.reduce((least, { cost = 0 }) => Math.min(least, cost), Infinity);
  return { costAt: () => least };
}

export function openCorridor(file: ArrayBuffer): Corridor {
  const graph = readGraph(file);
  const index = new SegmentIndex(graph);
  const searcher: Searcher = { graph, index, search: new Search(graph), boundFor: cheapestArrival };
  return {
    check: (request) => checkLine(searcher, request),
    *reroute(request) {
      if (index.near(request.position, ON_KEPT_ROAD_M).length === 0) {
        throw new Refusal('OUTSIDE_MAP', 'This position lies outside the downloaded roads.');
      }
      return yield* reroute(searcher, request);
    },
  };
}
