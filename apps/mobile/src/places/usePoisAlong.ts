import { type PoiAlong, type RefuelCategory, refuelCategoryOf, type RefuelGap } from '@scenic/core/places/place';
import type { Span } from '@scenic/core/routing/directions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { queries } from '../api/client';
import { useSettings } from '../settings/settingsStore';

export interface PoisAlong {
  results: PoiAlong[];
  gaps: RefuelGap[];
}

interface PoisAlongState {
  refuel: RefuelCategory;
  query: UseQueryResult<PoisAlong>;
  /** The latest answer for this line, which outlasts a move to the next stretch and a lost connection. */
  pois: PoisAlong | undefined;
}

export function usePoisAlong(polyline: string, stretch?: Span): PoisAlongState {
  const refuel = useSettings(({ fuelType }) => refuelCategoryOf(fuelType));
  const vehicle = useSettings(({ vehicleType }) => vehicleType);
  const query = useQuery(queries.places.along.queryOptions({ input: { polyline, refuel, vehicle, ...stretch } }));
  const [latest, setLatest] = useState<{ polyline: string; pois: PoisAlong }>();
  if (query.data && query.data !== latest?.pois) setLatest({ polyline, pois: query.data });
  return { refuel, query, pois: query.data ?? (latest?.polyline === polyline ? latest.pois : undefined) };
}
