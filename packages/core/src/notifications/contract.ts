import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { CursorSchema, pageOf } from '../api/paging';
import { withSession } from '../api/session';
import { InstantSchema, UuidSchema } from '../api/text';
import { AuthorSchema } from '../profile/profile';
import { BadgeIdSchema } from '../portfolio/badges';
import { RouteIdSchema } from '../routes/route';

/** Facts only: the device words them. An event never quotes the one who caused it, since they may delete their account. */
export const NotificationEventSchema = v.variant('type', [
  v.object({ type: v.literal('routeComment'), routeId: RouteIdSchema }),
  v.object({ type: v.literal('badgeEarned'), badgeId: BadgeIdSchema }),
  v.object({ type: v.literal('postComment'), postId: UuidSchema }),
  v.object({
    type: v.literal('groupDrive'),
    driveId: UuidSchema,
    title: v.string(),
    news: v.picklist(['scheduled', 'changed', 'cancelled', 'soon']),
  }),
]);
export type NotificationEvent = v.InferOutput<typeof NotificationEventSchema>;

export const NotificationSchema = v.object({
  id: UuidSchema,
  /** Grows with each new one. */
  position: v.number(),
  event: NotificationEventSchema,
  actor: v.nullable(AuthorSchema),
  isRead: v.boolean(),
  createdAt: InstantSchema,
});
export type Notification = v.InferOutput<typeof NotificationSchema>;

export const notificationsContract = {
  list: withSession
    .route({ method: 'GET', path: '/notifications', summary: 'The caller’s notifications, newest first' })
    .input(v.object({ cursor: CursorSchema }))
    .output(pageOf(NotificationSchema)),
  markRead: withSession
    .route({ method: 'POST', path: '/notifications/read', summary: 'Marks all up to a position as read' })
    .input(v.object({ position: v.pipe(v.number(), v.safeInteger()) }))
    .output(DoneSchema),
};
