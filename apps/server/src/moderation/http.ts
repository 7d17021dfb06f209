import { DONE } from '@scenic/core/api/done';
import { userApi } from '../accounts/access';
import { api } from '../http/context';
import type { RateLimit } from '../http/rateLimits';
import { block, listBlocked, unblock } from './blocks';
import { report } from './reports';

const REPORTS: RateLimit = { points: 30, perS: 3600 };

const { moderation } = userApi;

export const moderationHandlers = api.moderation.router({
  report: moderation.report.handler(async ({ input, context: { db, limits, userId } }) => {
    await limits.spend(REPORTS, userId);
    await report(db, userId, input);
    return DONE;
  }),
  blocked: moderation.blocked.handler(async ({ context: { db, userId } }) => ({
    items: await listBlocked(db, userId),
    nextCursor: null,
  })),
  block: moderation.block.handler(async ({ input, context: { db, userId } }) => {
    await block(db, userId, input.userId);
    return DONE;
  }),
  unblock: moderation.unblock.handler(async ({ input, context: { db, userId } }) => {
    await unblock(db, userId, input.userId);
    return DONE;
  }),
  operator: api.moderation.operator.handler(({ context: { settings } }) => ({
    name: settings.SCENIC_OPERATOR_NAME ?? null,
    email: settings.SCENIC_OPERATOR_EMAIL ?? null,
  })),
});
