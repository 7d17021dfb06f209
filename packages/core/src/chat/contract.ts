import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { CursorSchema, pageOf } from '../api/paging';
import { withSession } from '../api/session';
import { InstantSchema, typedText, UuidSchema } from '../api/text';
import { InClubSchema } from '../clubs/contract';
import { AuthorSchema } from '../profile/profile';

export const MESSAGE_LENGTH = { min: 1, max: 1000 } as const;
export const MessageTextSchema = typedText(MESSAGE_LENGTH);

const MessageSchema = v.object({
  id: UuidSchema,
  clubId: UuidSchema,
  /** Counts up within the club. A jump tells a client to fetch the history again. */
  number: v.number(),
  author: AuthorSchema,
  text: v.string(),
  createdAt: InstantSchema,
});
export type Message = v.InferOutput<typeof MessageSchema>;

const MessageRefSchema = v.object({ ...InClubSchema.entries, id: UuidSchema });

export const chatContract = {
  history: withSession
    .route({ method: 'GET', path: '/clubs/{clubId}/messages', summary: 'The club’s chat, newest first' })
    .input(v.object({ ...InClubSchema.entries, cursor: CursorSchema }))
    .output(pageOf(MessageSchema)),
  send: withSession
    .route({
      method: 'POST',
      path: '/clubs/{clubId}/messages',
      summary: 'Sends a message. The client picks the id, so a retry sends none.',
    })
    .input(v.object({ ...MessageRefSchema.entries, text: MessageTextSchema }))
    .output(MessageSchema),
  delete: withSession
    .route({
      method: 'DELETE',
      path: '/clubs/{clubId}/messages/{id}',
      summary: 'Its author or the club’s owner deletes a message',
    })
    .input(MessageRefSchema)
    .output(DoneSchema),
  markRead: withSession
    .route({ method: 'POST', path: '/clubs/{clubId}/messages/read', summary: 'Marks all up to a number as read' })
    .input(v.object({ ...InClubSchema.entries, number: v.pipe(v.number(), v.safeInteger(), v.minValue(0)) }))
    .output(DoneSchema),
};
