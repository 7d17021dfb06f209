import { oc } from '@orpc/contract';
import * as v from 'valibot';

export const healthContract = oc
  .route({ method: 'GET', path: '/health', summary: 'Whether the server and its database answer' })
  .output(v.object({ status: v.literal('ok') }));
