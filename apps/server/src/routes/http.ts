import { viewerApi } from '../accounts/access';
import { api } from '../http/context';
import { countriesWithRoutes, discoverRoutes } from './discover';
import { readRoute } from './queries';

export const routesHandlers = api.routes.router({
  list: api.routes.list.handler(({ input, context }) => discoverRoutes(context.db, input)),
  countries: api.routes.countries.handler(async ({ context }) => ({
    countries: await countriesWithRoutes(context.db),
  })),
  get: viewerApi.routes.get.handler(({ input, context }) =>
    readRoute(context.db, input.id, context.viewerId, input.language),
  ),
});
