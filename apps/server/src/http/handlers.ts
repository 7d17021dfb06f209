import { mapsHandlers } from '../maps/http';
import { healthHandler } from './health';

/** Every call of the contract, by feature. */
export const handlers = {
  health: healthHandler,
  maps: mapsHandlers,
};
