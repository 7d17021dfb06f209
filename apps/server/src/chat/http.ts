import { DONE } from '@scenic/core/api/done';
import { userApi } from '../accounts/access';
import { api } from '../http/context';
import type { RateLimit } from '../http/rateLimits';
import { addMessage, deleteMessage, markChatRead, readHistory } from './chat';

const MESSAGES: RateLimit = { points: 60, perS: 60 };

export const chatHandlers = api.chat.router({
  history: userApi.chat.history.handler(({ input, context: { db, userId } }) =>
    readHistory(db, userId, input.clubId, input.cursor),
  ),
  send: userApi.chat.send.handler(async ({ input, context: { db, userId, limits, realtime } }) => {
    await limits.spend(MESSAGES, userId);
    const message = await addMessage(db, userId, input);
    await realtime.deliver(message);
    return message;
  }),
  delete: userApi.chat.delete.handler(async ({ input, context: { db, userId, realtime } }) => {
    await deleteMessage(db, userId, input.clubId, input.id);
    await realtime.clubChanged(input.clubId);
    return DONE;
  }),
  markRead: userApi.chat.markRead.handler(async ({ input, context: { db, userId } }) => {
    await markChatRead(db, userId, input.clubId, input.number);
    return DONE;
  }),
});
