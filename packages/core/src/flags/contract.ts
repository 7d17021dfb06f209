import { oc } from '@orpc/contract';
import { FlagsSchema } from './flags';

export const flagsContract = oc
  .route({ method: 'GET', path: '/flags', summary: 'Which features the operator has switched on' })
  .output(FlagsSchema);
