import { userApi } from '../accounts/access';
import { suggestRoutes } from './suggestions';

export const suggestionsHandler = userApi.suggestions.handler(async ({ input, context }) => ({
  items: await suggestRoutes(context, context.userId, input),
  nextCursor: null,
}));
