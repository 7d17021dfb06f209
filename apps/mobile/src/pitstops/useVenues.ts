import type { LatLng } from '@scenic/core/geo/latLng';
import type { Venue } from '@scenic/core/places/place';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { queries } from '../api/client';
import { byCursor } from '../api/paging';
import { roughly } from '../places/namedPoint';

export interface VenueFilters {
  country?: string;
  kind?: Venue['kind'];
  near?: LatLng;
}

export type VenuesQuery = UseInfiniteQueryResult<Venue[]>;

const allItems = ({ pages }: { pages: { items: Venue[] }[] }) => pages.flatMap(({ items }) => items);

export function useVenues({ country, kind, near }: VenueFilters): VenuesQuery {
  return useInfiniteQuery(
    queries.venues.list.infiniteOptions({
      input: (cursor: string | undefined) => ({ country, kind, ...(near && roughly(near)), cursor }),
      ...byCursor,
      placeholderData: keepPreviousData,
      select: allItems,
    }),
  );
}
