import { DONE } from '@scenic/core/api/done';
import { userApi } from '../accounts/access';
import { api } from '../http/context';
import { readConvoy, reportPosition, setRegroupPoint } from './convoy';

export const convoyHandlers = api.convoy.router({
  get: userApi.convoy.get.handler(({ input, context: { db, userId } }) => readConvoy(db, userId, input.id)),
  report: userApi.convoy.report.handler(({ input, context: { db, userId } }) =>
    reportPosition(db, userId, input.id, input.position),
  ),
  regroup: userApi.convoy.regroup.handler(async ({ input, context: { db, userId } }) => {
    await setRegroupPoint(db, userId, input.id, input.point);
    return DONE;
  }),
});
