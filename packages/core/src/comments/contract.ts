import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { CursorSchema, pageOf } from '../api/paging';
import { withOptionalSession, withSession } from '../api/session';
import { InstantSchema, typedText, UuidSchema } from '../api/text';
import { AuthorSchema } from '../profile/profile';
import { RouteIdSchema } from '../routes/route';

export const COMMENT_LENGTH = { min: 1, max: 500 } as const;
export const CommentTextSchema = typedText(COMMENT_LENGTH);

export const CommentTargetSchema = v.object({ targetType: v.picklist(['route', 'post']), targetId: RouteIdSchema });
export type CommentTarget = v.InferOutput<typeof CommentTargetSchema>;

export const CommentSchema = v.object({
  id: UuidSchema,
  author: AuthorSchema,
  text: v.string(),
  createdAt: InstantSchema,
});
export type Comment = v.InferOutput<typeof CommentSchema>;

export const commentsContract = {
  list: withOptionalSession
    .route({ method: 'GET', path: '/comments', summary: 'Comments, newest first' })
    .input(v.object({ ...CommentTargetSchema.entries, cursor: CursorSchema }))
    .output(pageOf(CommentSchema)),
  add: withSession
    .route({
      method: 'POST',
      path: '/comments',
      summary: 'Adds a comment. The client picks the id, so a retry adds none.',
    })
    .input(v.object({ id: UuidSchema, ...CommentTargetSchema.entries, text: CommentTextSchema }))
    .output(DoneSchema),
  delete: withSession
    .route({ method: 'DELETE', path: '/comments/{id}', summary: 'Deletes one of the caller’s comments' })
    .input(v.object({ id: UuidSchema }))
    .output(DoneSchema),
};
