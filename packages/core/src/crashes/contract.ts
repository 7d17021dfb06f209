import { oc } from '@orpc/contract';
import { DoneSchema } from '../api/done';
import { CrashReportSchema } from './report';

export const crashesContract = oc
  .route({ method: 'POST', path: '/crashes', summary: 'Passes a crash on to the reporter, if the operator has one' })
  .input(CrashReportSchema)
  .output(DoneSchema);
