import { type FoundPlace, FoundPlaceSchema } from '@scenic/core/places/place';
import * as v from 'valibot';
import { createKeptStore } from '../storage/keptStore';

const MAX_RECENT = 8;

export const useRecentPlaces = createKeptStore<{ places: FoundPlace[] }>({
  name: 'recentPlaces',
  version: 1,
  schema: v.object({ places: v.array(FoundPlaceSchema) }),
  initial: { places: [] },
});

export function rememberPlace(place: FoundPlace): void {
  useRecentPlaces.setState(({ places }) => ({
    places: [place, ...places.filter(({ placeId }) => placeId !== place.placeId)].slice(0, MAX_RECENT),
  }));
}

export const forgetRecentPlaces = (): void => useRecentPlaces.setState({ places: [] });
