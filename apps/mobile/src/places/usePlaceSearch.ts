import type { LatLng } from '@scenic/core/geo/latLng';
import type { FoundPlace } from '@scenic/core/places/place';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queries } from '../api/client';
import { queryClient } from '../api/connection';
import { useSettings } from '../settings/settingsStore';
import { useDebounced } from '../ui/useDebounced';
import { roughly } from './namedPoint';

export const isSearchable = (text: string): boolean => text.trim().length >= 2;

export interface PlaceSearchState {
  query: UseQueryResult<{ results: FoundPlace[] }>;
  /** Whether the results on show are for some earlier text. */
  isBehind: boolean;
  /** The best result for the text as it stands, without waiting for the typing to settle. */
  fetchBest: () => Promise<FoundPlace | undefined>;
}

export function usePlaceSearch(text: string, near?: LatLng): PlaceSearchState {
  const language = useSettings((settings) => settings.language);
  const settled = useDebounced(text.trim(), 150);
  const optionsFor = (q: string) =>
    queries.places.geocode.queryOptions({
      input: { q, language, ...(near && roughly(near)) },
    });
  const query = useQuery({ ...optionsFor(settled), enabled: isSearchable(settled), placeholderData: keepPreviousData });
  return {
    query,
    isBehind: settled !== text.trim() || query.isPlaceholderData,
    fetchBest: () =>
      queryClient.fetchQuery(optionsFor(text.trim())).then(
        ({ results }) => results.at(0),
        () => undefined,
      ),
  };
}
