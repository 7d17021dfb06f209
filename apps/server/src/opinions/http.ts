import { DONE } from '@scenic/core/api/done';
import { userApi, viewerApi } from '../accounts/access';
import { api } from '../http/context';
import { addTag, rate, readOpinions, removeTag } from './opinions';

export const opinionsHandlers = api.opinions.router({
  get: viewerApi.opinions.get.handler(({ input, context: { db, viewerId } }) => readOpinions(db, input.id, viewerId)),
  rate: userApi.opinions.rate.handler(async ({ input, context: { db, userId } }) => {
    await rate(db, userId, input.id, input.stars);
    return DONE;
  }),
  addTag: userApi.opinions.addTag.handler(async ({ input, context: { db, userId } }) => {
    await addTag(db, userId, input.id, input.tag);
    return DONE;
  }),
  removeTag: userApi.opinions.removeTag.handler(async ({ input, context: { db, userId } }) => {
    await removeTag(db, userId, input.id, input.tag);
    return DONE;
  }),
});
