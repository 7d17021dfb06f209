import type { Page } from '../api/paging';
import type { Settings } from '../profile/settings';
import type { RouteQuery as AnyRouteQuery } from '../routes/contract';
import type { RouteSummary } from '../routes/route';
import { MAX_SUGGESTIONS, type Suggestion, type SuggestionQuery } from './contract';
import { type Reader, type Reason, wordReason } from './reasons';

type RouteQuery = Omit<AnyRouteQuery, 'bounds'>;
type ListRoutes = (query: RouteQuery) => Promise<Page<RouteSummary>>;
type Driver = Reader & Pick<Settings, 'roadPrefs'>;

const MAX_PAGES = 10;

/** In curator rank. The list puts navigable routes first, so it ends at the first that is not. */
async function allNavigable(listRoutes: ListRoutes, query: RouteQuery): Promise<RouteSummary[]> {
  const routes: RouteSummary[] = [];
  let cursor: string | undefined;
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const { items, nextCursor } = await listRoutes({ ...query, cursor });
    routes.push(...items.filter(({ navigable }) => navigable));
    if (!nextCursor || !items.at(-1)?.navigable) break;
    cursor = nextCursor;
  }
  return routes;
}

function reasonFor({ ratingAvg, roadTypes, distanceKm, source }: RouteSummary, { roadPrefs }: Driver): Reason {
  const liked = roadPrefs.find((type) => roadTypes.includes(type));
  if (ratingAvg !== null) return { type: 'rated', stars: ratingAvg };
  if (liked) return { type: liked };
  if (distanceKm !== undefined) return { type: 'near', distanceKm };
  return { type: source === 'found' ? 'found' : 'curated' };
}

/**
 * What stands in for suggestions, on the server and in the app: the country's routes of the preferred road types,
 * top-rated first and then by curator rank. If it has none, the nearest of those types, and then the nearest of any.
 */
export async function fallbackSuggestions(
  listRoutes: ListRoutes,
  driver: Driver,
  { country, lat, lng }: SuggestionQuery,
): Promise<Suggestion[]> {
  const { language, roadPrefs: roadType } = driver;
  const topRated = async (query: RouteQuery) =>
    (await allNavigable(listRoutes, query)).sort((a, b) => (b.ratingAvg ?? 0) - (a.ratingAvg ?? 0));
  const nearest = async (query: RouteQuery) =>
    lat === undefined || lng === undefined
      ? topRated(query)
      : (await listRoutes({ ...query, lat, lng })).items.filter(({ navigable }) => navigable);

  let routes = country ? await topRated({ language, roadType, country: [country] }) : [];
  if (routes.length === 0) routes = await nearest({ language, roadType });
  if (routes.length === 0) routes = await nearest({ language });
  return routes
    .slice(0, MAX_SUGGESTIONS)
    .map((route) => ({ routeId: route.id, reason: wordReason(reasonFor(route, driver), driver), route }));
}
