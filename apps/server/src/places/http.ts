import { api } from '../http/context';
import { findPlacesAlong } from './along';
import { nameAt } from './nameAt';
import { isOpenAt, openingWeek, withOpenNow } from './openingHours';
import { selectNearbyPois } from './queries';
import { geocode } from './search/geocode';
import { listVenueCountries, listVenues } from './venues';

export const placesHandlers = api.places.router({
  nearby: api.places.nearby.handler(async ({ input, context: { db, map } }) => {
    const build = map.current();
    return { results: build ? (await selectNearbyPois(db, build.id, input)).map(withOpenNow) : [] };
  }),

  along: api.places.along.handler(({ input, context: { db, map, routing, guest } }) => {
    const build = map.current();
    if (!build) return { results: [], gaps: [] };
    return findPlacesAlong(db, build.id, input, (request) => routing.run(guest, 'detours', request));
  }),

  openingWeek: api.places.openingWeek.handler(({ input: { hours, ...place } }) => ({
    openNow: isOpenAt(hours, place, Date.now()),
    week: openingWeek(hours, place, Date.now()),
  })),

  geocode: api.places.geocode.handler(async ({ input: { q, lat, lng, language, limit }, context: { db, map } }) => {
    const near = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
    return { results: (await geocode(db, map.current()?.id, { q, near, language })).slice(0, limit) };
  }),

  nameAt: api.places.nameAt.handler(async ({ input, context: { db, map, routing, guest } }) => {
    const build = map.current();
    if (!build) return { name: null, town: null };
    return nameAt(db, build.id, input, await routing.run(guest, 'roadNameAt', input));
  }),
});

export const venuesHandlers = api.venues.router({
  list: api.venues.list.handler(({ input, context: { db, map } }) => listVenues(db, map.current()?.id, input)),
  countries: api.venues.countries.handler(async ({ context: { db, map } }) => ({
    countries: await listVenueCountries(db, map.current()?.id),
  })),
});
