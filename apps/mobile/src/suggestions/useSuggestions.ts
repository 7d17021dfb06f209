import type { Suggestion, SuggestionQuery } from '@scenic/core/suggestions/contract';
import { fallbackSuggestions } from '@scenic/core/suggestions/fallback';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../account/accountStore';
import { api, queries } from '../api/client';
import { useSettings } from '../settings/settingsStore';

/** A guest gets the fallback, and so does a driver when the server's own suggestions fail. */
export function useSuggestions(where: SuggestionQuery): UseQueryResult<Suggestion[]> {
  const profile = useProfile();
  const { language, units, roadPrefs } = useSettings();
  const driver = { language, units, roadPrefs };
  const country = where.country ?? profile?.country ?? undefined;
  return useQuery({
    queryKey: [...queries.suggestions.key({ input: where }), profile?.id, driver, country],
    async queryFn({ signal }) {
      const fallback = () =>
        fallbackSuggestions((query) => api.routes.list(query, { signal }), driver, { ...where, country });
      return profile ? api.suggestions(where, { signal }).then(({ items }) => items, fallback) : fallback();
    },
  });
}
