import { routesContract } from '../routes/contract';
import { routingContract } from '../routing/contract';

/** The whole JSON API. The server implements it, and every client is made from it. */
export const contract = {
  routing: routingContract,
  routes: routesContract,
};

export type Contract = typeof contract;
