import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { DirectionsSchema } from './directions';
import {
  DirectionsRequestSchema,
  LineCheckSchema,
  LoopsRequestSchema,
  PlannedLineSchema,
  RerouteRequestSchema,
  RerouteSchema,
} from './requests';

export const routingContract = {
  directions: oc
    .route({ method: 'POST', path: '/directions', summary: 'The fastest or the most scenic route through waypoints' })
    .input(DirectionsRequestSchema)
    .output(DirectionsSchema),
  loops: oc
    .route({ method: 'POST', path: '/loops', summary: 'Up to three round trips, best first' })
    .input(LoopsRequestSchema)
    .output(v.object({ loops: v.array(DirectionsSchema) })),
  reroute: oc
    .route({ method: 'POST', path: '/reroute', summary: 'A way from the driver back onto the planned line' })
    .input(RerouteRequestSchema)
    .output(RerouteSchema),
  check: oc
    .route({ method: 'POST', path: '/directions/check', summary: 'Checks a saved line against the closures of a day' })
    .input(PlannedLineSchema)
    .output(LineCheckSchema),
  reverse: oc
    .route({ method: 'POST', path: '/directions/reverse', summary: 'The same roads, driven the other way' })
    .input(PlannedLineSchema)
    .output(DirectionsSchema),
};
