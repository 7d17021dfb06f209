import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { withOptionalSession, withSession } from '../api/session';
import { InstantSchema, UuidSchema } from '../api/text';
import { FixSchema } from '../geo/fix';
import { AuthorSchema } from '../profile/profile';
import { ChallengeSchema, ClubChallengeFieldsSchema } from './challenges';
import { HuntSchema, MAX_HUNT_FIXES } from './hunts';

const ById = v.object({ id: v.pipe(v.string(), v.regex(/^[\w-]{1,100}$/, 'Expected an id')) });

const RankSchema = v.object({ rank: v.number(), driver: AuthorSchema, score: v.number() });
export type Rank = v.InferOutput<typeof RankSchema>;

/** The top of a ranking, and the caller's own place however far down it is. Ties share a rank. */
export const RankingSchema = v.object({ items: v.array(RankSchema), own: v.nullable(RankSchema) });
export type Ranking = v.InferOutput<typeof RankingSchema>;

export const LeaderboardQuerySchema = v.object({
  scope: v.optional(v.picklist(['country', 'region']), 'country'),
  period: v.optional(v.picklist(['week', 'allTime']), 'week'),
});
export type LeaderboardQuery = v.InferOutput<typeof LeaderboardQuerySchema>;

export const LeaderboardSchema = v.object({ ...RankingSchema.entries, updatedAt: v.nullable(InstantSchema) });
export type Leaderboard = v.InferOutput<typeof LeaderboardSchema>;

export const challengesContract = {
  list: withOptionalSession
    .route({
      method: 'GET',
      path: '/challenges',
      summary: 'Running and just ended challenges, with the caller’s progress',
    })
    .output(v.object({ items: v.array(ChallengeSchema), nextCursor: v.null() })),
  ranking: withSession
    .route({ method: 'GET', path: '/challenges/{id}/ranking', summary: 'A competition’s ranking' })
    .input(ById)
    .output(RankingSchema),
  create: withSession
    .route({ method: 'POST', path: '/challenges', summary: 'Sets a challenge for a club that the caller owns' })
    .input(v.object({ id: UuidSchema, clubId: UuidSchema, ...ClubChallengeFieldsSchema.entries }))
    .output(DoneSchema),
  delete: withSession
    .route({
      method: 'DELETE',
      path: '/challenges/{id}',
      summary: 'Withdraws a challenge of a club that the caller owns',
    })
    .input(ById)
    .output(DoneSchema),
};

export const huntsContract = {
  list: withOptionalSession
    .route({ method: 'GET', path: '/hunts', summary: 'Running treasure hunts, with the caller’s next clue' })
    .output(v.object({ items: v.array(HuntSchema), nextCursor: v.null() })),
  report: withSession
    .route({ method: 'POST', path: '/hunts/{id}/fixes', summary: 'Judges fixes against the caller’s next checkpoints' })
    .input(v.object({ ...ById.entries, fixes: v.pipe(v.array(FixSchema), v.maxLength(MAX_HUNT_FIXES)) }))
    .output(HuntSchema),
};

export const leaderboardContract = withSession
  .route({ method: 'GET', path: '/leaderboard', summary: 'Points in the caller’s country or region' })
  .input(LeaderboardQuerySchema)
  .output(LeaderboardSchema);
