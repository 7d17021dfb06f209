import { CommentTargetSchema } from '@scenic/core/comments/contract';
import { NewPostSchema } from '@scenic/core/feed/contract';
import * as v from 'valibot';

const queued = {
  /** Also the id of the post or comment, so that sending it twice makes one. */
  id: v.string(),
  ownerId: v.string(),
  queuedAtMs: v.number(),
  /** The server has refused it for good, so it waits for its author. */
  isDraft: v.boolean(),
};

const PostEntrySchema = v.object({
  ...v.omit(NewPostSchema, ['photoKeys']).entries,
  ...queued,
  type: v.literal('post'),
  photoIds: v.array(v.string()),
  /** For showing it while there is no connection. */
  labels: v.object({ club: v.optional(v.string()), route: v.optional(v.string()) }),
});
export type PostEntry = v.InferOutput<typeof PostEntrySchema>;

export const EntrySchema = v.variant('type', [
  PostEntrySchema,
  v.object({ ...queued, type: v.literal('comment'), target: CommentTargetSchema, text: v.string() }),
]);
export type Entry = v.InferOutput<typeof EntrySchema>;

type Unqueued<Kind> = Kind extends Entry ? Omit<Kind, 'ownerId' | 'queuedAtMs' | 'isDraft'> : never;
export type NewEntry = Unqueued<Entry>;

export const photoIdsOf = (entry: NewEntry | undefined): string[] => (entry?.type === 'post' ? entry.photoIds : []);
