import { authHandlers, profileHandlers } from '../accounts/http';
import { crashesHandler } from '../crashes/http';
import { flagsHandler } from '../flags/http';
import { mapsHandlers } from '../maps/http';
import { routesHandlers } from '../routes/http';
import { healthHandler } from './health';

/** Every call of the contract, by feature. */
export const handlers = {
  health: healthHandler,
  auth: authHandlers,
  profile: profileHandlers,
  flags: flagsHandler,
  crashes: crashesHandler,
  maps: mapsHandlers,
  routes: routesHandlers,
};
