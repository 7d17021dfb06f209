import { userApi, viewerApi } from '../accounts/access';
import { api } from '../http/context';
import { readPassCollection } from './passes';
import { readDriver, readPortfolio, readRoads } from './portfolio';

export const portfolioHandlers = api.portfolio.router({
  get: userApi.portfolio.get.handler(({ context: { db, userId } }) => readPortfolio(db, userId)),
  roads: userApi.portfolio.roads.handler(async ({ context: { db, userId } }) => ({
    polylines: await readRoads(db, userId),
  })),
  passes: userApi.portfolio.passes.handler(async ({ context }) => ({
    passes: await readPassCollection(context, context.userId),
  })),
  driver: viewerApi.portfolio.driver.handler(({ input, context: { db, viewerId } }) =>
    readDriver(db, viewerId, input.id),
  ),
});
