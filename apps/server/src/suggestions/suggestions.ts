import { MAX_SUGGESTIONS, type Suggestion, type SuggestionQuery } from '@scenic/core/suggestions/contract';
import { fallbackSuggestions } from '@scenic/core/suggestions/fallback';
import { readProfile } from '../accounts/profiles';
import { discoverRoutes } from '../routes/discover';
import type { Services } from '../services';
import { selectCandidates, selectKnownRoutes } from './queries';
import type { RoutePick, RouteSuggester, SuggestionRequest } from './suggester';

const SUGGESTER_TIMEOUT_MS = 8000;

function askInTime(suggester: RouteSuggester, request: SuggestionRequest): Promise<RoutePick[]> {
  let timer: NodeJS.Timeout;
  const tooLate = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error('The suggester took too long')), SUGGESTER_TIMEOUT_MS);
  });
  return Promise.race([(async () => suggester.suggest(request))(), tooLate]).finally(() => clearTimeout(timer));
}

function amongCandidates(picks: RoutePick[], { candidates }: SuggestionRequest): Suggestion[] {
  const unpicked = new Map(candidates.map(({ season, bends, ...route }) => [route.id, route]));
  return picks.flatMap(({ routeId, reason }) => {
    const route = unpicked.get(routeId);
    unpicked.delete(routeId);
    return route ? [{ routeId, reason, route }] : [];
  });
}

export async function suggestRoutes(
  { db, log, suggester }: Pick<Services, 'db' | 'log' | 'suggester'>,
  userId: string,
  query: SuggestionQuery,
): Promise<Suggestion[]> {
  const profile = await readProfile(db, userId);
  const request = {
    profile,
    candidates: await selectCandidates(db, profile, query),
    known: await selectKnownRoutes(db, profile),
    month: new Date().getUTCMonth() + 1,
  };
  try {
    const suggestions = amongCandidates(await askInTime(suggester, request), request);
    if (suggestions.length > 0) return suggestions.slice(0, MAX_SUGGESTIONS);
  } catch (err) {
    log.warn({ err }, 'The suggester failed, so the fallback answers');
  }
  const country = query.country ?? profile.country ?? undefined;
  return fallbackSuggestions((routeQuery) => discoverRoutes(db, routeQuery), profile, { ...query, country });
}
