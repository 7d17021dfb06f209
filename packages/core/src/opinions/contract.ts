import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { withOptionalSession, withSession } from '../api/session';
import { typedLine, UuidSchema } from '../api/text';
import { AuthorSchema } from '../profile/profile';
import { RouteIdSchema as id } from '../routes/route';

export const TAG_LENGTH = { min: 2, max: 24 } as const;
export const MAX_TAGS_EACH = 10;
export const STARS = [1, 2, 3, 4, 5] as const;

/** `#Sunset` and `sunset` are one tag. */
export const TagSchema = v.pipe(
  v.string(),
  v.transform((tag) => tag.replace(/^[\s#]+/, '').toLowerCase()),
  typedLine(TAG_LENGTH),
);

export const OpinionsSchema = v.object({
  myStars: v.nullable(v.picklist(STARS)),
  /** The most used first. */
  tags: v.array(v.object({ tag: v.string(), count: v.number(), isMine: v.boolean() })),
  /** One use of each of those tags by another driver, so that it can be reported. Empty for a guest. */
  othersTags: v.array(v.object({ id: UuidSchema, tag: v.string(), author: AuthorSchema })),
});
export type Opinions = v.InferOutput<typeof OpinionsSchema>;

export const opinionsContract = {
  get: withOptionalSession
    .route({ method: 'GET', path: '/routes/{id}/opinions', summary: 'A route’s tags, and the caller’s rating' })
    .input(v.object({ id }))
    .output(OpinionsSchema),
  rate: withSession
    .route({ method: 'PUT', path: '/routes/{id}/rating', summary: 'Sets the caller’s rating; null takes it back' })
    .input(v.object({ id, stars: v.nullable(v.picklist(STARS)) }))
    .output(DoneSchema),
  addTag: withSession
    .route({ method: 'POST', path: '/routes/{id}/tags', summary: 'Tags a route' })
    .input(v.object({ id, tag: TagSchema }))
    .output(DoneSchema),
  removeTag: withSession
    .route({ method: 'DELETE', path: '/routes/{id}/tags', summary: 'Takes the caller’s tag back' })
    .input(v.object({ id, tag: TagSchema }))
    .output(DoneSchema),
};
