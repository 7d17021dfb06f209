import type { AlongRequest } from '@scenic/core/places/contract';
import { type PoiAlong, type RefuelCategory, refuelCategoryOf, type RefuelGap } from '@scenic/core/places/place';
import type { Span } from '@scenic/core/routing/directions';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api, queries } from '../api/client';
import { isOnline } from '../api/connection';
import { downloadedPlaces } from '../offline/drive/downloadedPlaces';
import { useSettings } from '../settings/settingsStore';

export interface PoisAlong {
  results: PoiAlong[];
  gaps: RefuelGap[];
  /** From the device, which then has the roads to them too. */
  isDownloaded?: boolean;
}

interface PoisAlongState {
  refuel: RefuelCategory;
  query: UseQueryResult<PoisAlong>;
  /** The latest answer for this line, which outlasts a move to the next stretch and a lost connection. */
  pois: PoisAlong | undefined;
}

async function fetchPoisAlong(request: AlongRequest, signal: AbortSignal): Promise<PoisAlong> {
  const fromDevice = isOnline() ? undefined : await downloadedPlaces(request);
  return (
    fromDevice ??
    api.places
      .along(request, { signal })
      .catch(async (error: unknown) => (await downloadedPlaces(request)) ?? Promise.reject(error))
  );
}

export function usePoisAlong(polyline: string, stretch?: Span): PoisAlongState {
  const refuel = useSettings(({ fuelType }) => refuelCategoryOf(fuelType));
  const vehicle = useSettings(({ vehicleType }) => vehicleType);
  const input = { polyline, refuel, vehicle, fromM: 0, ...stretch };
  const query = useQuery({
    queryKey: queries.places.along.queryKey({ input }) as QueryKey,
    queryFn: ({ signal }) => fetchPoisAlong(input, signal),
  });
  const [latest, setLatest] = useState<{ polyline: string; pois: PoisAlong }>();
  if (query.data && query.data !== latest?.pois) setLatest({ polyline, pois: query.data });
  return { refuel, query, pois: query.data ?? (latest?.polyline === polyline ? latest.pois : undefined) };
}
