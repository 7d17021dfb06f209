import { DONE } from '@scenic/core/api/done';
import { userApi, viewerApi } from '../accounts/access';
import { api } from '../http/context';
import type { RateLimit } from '../http/rateLimits';
import { addComment, deleteComment, listComments } from './comments';

const COMMENTS: RateLimit = { points: 60, perS: 600 };

export const commentsHandlers = api.comments.router({
  list: viewerApi.comments.list.handler(({ input, context: { db, viewerId } }) => listComments(db, viewerId, input)),
  add: userApi.comments.add.handler(async ({ input, context }) => {
    await context.limits.spend(COMMENTS, context.userId);
    await addComment(context, context.userId, input);
    return DONE;
  }),
  delete: userApi.comments.delete.handler(async ({ input, context: { db, userId } }) => {
    await deleteComment(db, userId, input.id);
    return DONE;
  }),
});
