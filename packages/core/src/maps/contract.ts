import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { BoundsSchema } from '../geo/latLng';

export const InstalledMapSchema = v.object({
  /** Changes with every import. Null, like `bounds`, while no map is installed. */
  build: v.nullable(v.string()),
  /** Around all the roads. */
  bounds: v.nullable(BoundsSchema),
  /** The small region that a first start fetches. It has few places, so the app says how to add a full one. */
  isStarter: v.boolean(),
  regions: v.array(v.string()),
});
export type InstalledMap = v.InferOutput<typeof InstalledMapSchema>;

export const mapsContract = {
  installed: oc.route({ method: 'GET', path: '/maps', summary: 'The installed map' }).output(InstalledMapSchema),
};
