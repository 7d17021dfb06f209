import { DONE } from '@scenic/core/api/done';
import { userApi, viewerApi } from '../accounts/access';
import { api } from '../http/context';
import type { RateLimit } from '../http/rateLimits';
import { createClubChallenge, deleteClubChallenge, listChallenges, rankCompetition } from './challenges/challenges';
import { listHunts, reportFixes } from './hunts/hunts';
import { readLeaderboard } from './leaderboard/leaderboard';

/** The app reports every few seconds. */
const HUNT_REPORTS: RateLimit = { points: 120, perS: 60 };

export const challengesHandlers = api.challenges.router({
  list: viewerApi.challenges.list.handler(async ({ context: { db, viewerId } }) => ({
    items: await listChallenges(db, viewerId),
    nextCursor: null,
  })),
  ranking: userApi.challenges.ranking.handler(({ input, context: { db, userId } }) =>
    rankCompetition(db, userId, input.id),
  ),
  create: userApi.challenges.create.handler(async ({ input, context: { db, userId } }) => {
    await createClubChallenge(db, userId, input);
    return DONE;
  }),
  delete: userApi.challenges.delete.handler(async ({ input, context: { db, userId } }) => {
    await deleteClubChallenge(db, userId, input.id);
    return DONE;
  }),
});

export const huntsHandlers = api.hunts.router({
  list: viewerApi.hunts.list.handler(async ({ context }) => ({
    items: await listHunts(context, context.viewerId),
    nextCursor: null,
  })),
  report: userApi.hunts.report.handler(async ({ input, context }) => {
    await context.limits.spend(HUNT_REPORTS, context.userId);
    return reportFixes(context, context.userId, input.id, input.fixes);
  }),
});

export const leaderboardHandler = userApi.leaderboard.handler(({ input, context: { db, userId } }) =>
  readLeaderboard(db, userId, input),
);
