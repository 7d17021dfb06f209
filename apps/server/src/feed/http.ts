import { DONE } from '@scenic/core/api/done';
import { userApi } from '../accounts/access';
import { api } from '../http/context';
import type { RateLimit } from '../http/rateLimits';
import { previewRoute } from './postRoute';
import { createPost, deletePost, setLike } from './posts';
import { listPosts, readPost } from './queries';

const POSTS: RateLimit = { points: 60, perS: 600 };
const PREVIEWS: RateLimit = { points: 120, perS: 600 };

const { feed } = userApi;

export const feedHandlers = api.feed.router({
  list: feed.list.handler(({ input, context: { db, userId } }) => listPosts(db, userId, input)),
  get: feed.get.handler(({ input, context: { db, userId } }) => readPost(db, userId, input.id, input.language)),
  create: feed.create.handler(async ({ input, context: { db, limits, userId } }) => {
    await limits.spend(POSTS, userId);
    return createPost(db, userId, input);
  }),
  previewRoute: feed.previewRoute.handler(async ({ input, context: { db, limits, userId } }) => {
    await limits.spend(PREVIEWS, userId);
    return previewRoute(db, userId, input);
  }),
  delete: feed.delete.handler(async ({ input, context }) => {
    await deletePost(context, context.userId, input.id);
    return DONE;
  }),
  like: feed.like.handler(({ input, context: { db, userId } }) => setLike(db, userId, input.id, true)),
  unlike: feed.unlike.handler(({ input, context: { db, userId } }) => setLike(db, userId, input.id, false)),
});
