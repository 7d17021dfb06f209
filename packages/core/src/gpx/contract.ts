import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { VEHICLES } from '../routing/options';
import { ImportedRouteSchema } from './schema';

export const GpxQuerySchema = v.object({ vehicle: v.optional(v.picklist(VEHICLES)) });

/** For the OpenAPI document only. The body is a file, so it is served by a plain route and sent without the client. */
export const gpxContract = oc
  .route({
    method: 'POST',
    path: '/gpx',
    summary: 'Lays a GPX, KML or KMZ file of up to 25 MB onto the roads, and stores nothing',
    inputStructure: 'detailed',
    spec: (operation) => ({
      ...operation,
      requestBody: { required: true, content: { '*/*': { schema: { type: 'string', format: 'binary' } } } },
    }),
  })
  .input(v.object({ query: GpxQuerySchema }))
  .output(ImportedRouteSchema);
