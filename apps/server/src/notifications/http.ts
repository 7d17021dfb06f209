import { DONE } from '@scenic/core/api/done';
import { userApi } from '../accounts/access';
import { api } from '../http/context';
import { listNotifications, markRead } from './notifications';

export const notificationsHandlers = api.notifications.router({
  list: userApi.notifications.list.handler(({ input, context: { db, userId } }) =>
    listNotifications(db, userId, input.cursor),
  ),
  markRead: userApi.notifications.markRead.handler(async ({ input, context: { db, userId } }) => {
    await markRead(db, userId, input.position);
    return DONE;
  }),
});
