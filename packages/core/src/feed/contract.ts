import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { CursorSchema, pageOf } from '../api/paging';
import { withSession } from '../api/session';
import { InstantSchema, typedText, UuidSchema } from '../api/text';
import { keptEnds, WholeDirectionsSchema } from '../library/contract';
import { PhotoKeySchema } from '../media/contract';
import { AuthorSchema } from '../profile/profile';
import { LanguageSchema } from '../profile/settings';
import { RouteIdSchema, RouteNameSchema, RouteSummarySchema } from '../routes/route';
import { DirectionsSchema } from '../routing/directions';

export const MAX_PHOTOS = 6;
export const CAPTION_LENGTH = { min: 0, max: 500 } as const;
export const CaptionSchema = typedText(CAPTION_LENGTH);

/** A stored route by its id, or a line that is stored nowhere. If it is private, others get a trimmed copy. */
const routeChoice = { routeId: v.nullish(RouteIdSchema), line: v.optional(WholeDirectionsSchema), ...keptEnds };
const RouteChoiceSchema = v.object(routeChoice);
export type RouteChoice = v.InferOutput<typeof RouteChoiceSchema>;

export const NewPostSchema = v.object({
  id: UuidSchema,
  caption: v.optional(CaptionSchema, ''),
  photoKeys: v.optional(v.pipe(v.array(PhotoKeySchema), v.maxLength(MAX_PHOTOS, `Expected at most ${MAX_PHOTOS}`)), []),
  clubId: v.nullish(UuidSchema),
  ...routeChoice,
  /** Of the trimmed copy. Without it, the copy is named after its roads. */
  routeName: v.optional(RouteNameSchema),
});
export type NewPost = v.InferOutput<typeof NewPostSchema>;

export const PostSchema = v.object({
  id: UuidSchema,
  authorId: UuidSchema,
  author: AuthorSchema,
  clubId: v.nullable(UuidSchema),
  clubName: v.nullable(v.string()),
  caption: v.string(),
  photoKeys: v.array(PhotoKeySchema),
  /** The first photo's width over its height, so that its room can be kept before it loads. */
  photoAspect: v.nullable(v.number()),
  routeId: v.nullable(RouteIdSchema),
  route: v.nullable(RouteSummarySchema),
  likeCount: v.number(),
  isLiked: v.boolean(),
  commentCount: v.number(),
  createdAt: InstantSchema,
});
export type Post = v.InferOutput<typeof PostSchema>;

const id = UuidSchema;
const language = v.optional(LanguageSchema);

const FeedQuerySchema = v.object({ clubId: v.optional(id), authorId: v.optional(id), language, cursor: CursorSchema });
export type FeedQuery = v.InferOutput<typeof FeedQuerySchema>;

const LikesSchema = v.pick(PostSchema, ['likeCount', 'isLiked']);

export const feedContract = {
  list: withSession
    .route({ method: 'GET', path: '/feed', summary: 'The public posts, a club’s or a driver’s, newest first' })
    .input(FeedQuerySchema)
    .output(pageOf(PostSchema)),
  get: withSession
    .route({ method: 'GET', path: '/posts/{id}', summary: 'One post' })
    .input(v.object({ id, language }))
    .output(PostSchema),
  create: withSession
    .route({ method: 'POST', path: '/posts', summary: 'Adds a post. The client picks the id, so a retry adds none.' })
    .input(NewPostSchema)
    .output(PostSchema),
  previewRoute: withSession
    .route({ method: 'POST', path: '/post-preview', summary: 'What the readers of a post would get of a route' })
    .input(RouteChoiceSchema)
    .output(
      v.object({
        route: RouteSummarySchema,
        /** Null if the route is shared as it is. */
        trim: v.nullable(v.object({ whole: DirectionsSchema, shared: DirectionsSchema })),
      }),
    ),
  delete: withSession
    .route({ method: 'DELETE', path: '/posts/{id}', summary: 'Deletes one of the caller’s posts' })
    .input(v.object({ id }))
    .output(DoneSchema),
  like: withSession
    .route({ method: 'PUT', path: '/posts/{id}/like', summary: 'Likes a post, once' })
    .input(v.object({ id }))
    .output(LikesSchema),
  unlike: withSession
    .route({ method: 'DELETE', path: '/posts/{id}/like', summary: 'Takes a like back' })
    .input(v.object({ id }))
    .output(LikesSchema),
};
