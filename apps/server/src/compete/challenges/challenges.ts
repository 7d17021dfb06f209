import { Refusal } from '@scenic/core/api/errors';
import type { Challenge, ClubChallengeFields } from '@scenic/core/compete/challenges';
import type { Ranking } from '@scenic/core/compete/contract';
import { sql } from 'kysely';
import { asOwner } from '../../clubs/membership';
import type { Db } from '../../db/schema';
import { DAY_MS, shownSince } from '../calendar';
import { rankScores } from '../ranking';
import { isOpenTo } from './progress';

const MAX_RUNNING_PER_CLUB = 5;

const noSuchChallenge = (): Refusal => new Refusal('NOT_FOUND', 'There is no such challenge');

const requireChallenge = (db: Db, userId: string, id: string) =>
  db
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', id)
    .where(isOpenTo(db, userId))
    .executeTakeFirstOrThrow(noSuchChallenge);

export async function listChallenges(db: Db, viewerId: string | undefined): Promise<Challenge[]> {
  const rows = await db
    .selectFrom('challenges')
    .where(isOpenTo(db, viewerId))
    .leftJoin('clubs', 'clubs.id', 'challenges.clubId')
    .leftJoin('challengeProgress', (join) =>
      join.onRef('challengeId', '=', 'challenges.id').on('userId', '=', sql<string>`${viewerId ?? null}`),
    )
    .selectAll('challenges')
    .select(['clubs.name as clubName', 'ownerId', 'value', 'completedAt'])
    .where('startsAt', '<=', new Date())
    .where('endsAt', '>', shownSince())
    .where((where) => where.or([where('endsAt', '>', new Date()), where('value', '>', 0)]))
    .orderBy('endsAt')
    .orderBy('challenges.id')
    .execute();
  return rows.map(({ clubId, clubName, ownerId, value, startsAt, endsAt, completedAt, ...challenge }) => ({
    ...challenge,
    club: clubId && clubName ? { id: clubId, name: clubName, isOwn: ownerId === viewerId } : null,
    value: value ?? 0,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    completedAt: completedAt?.toISOString() ?? null,
  }));
}

/** Progress counts up to the target only, so that there is nothing to gain by driving on and on. */
export async function rankCompetition(db: Db, viewerId: string, id: string): Promise<Ranking> {
  const { isCompetition, clubId, target } = await requireChallenge(db, viewerId, id);
  if (!isCompetition) throw new Refusal('NOT_FOUND', 'That challenge has no ranking');
  const scores = db
    .selectFrom('challengeProgress')
    .innerJoin('users', 'users.id', 'challengeProgress.userId')
    .select(['id', 'displayName', sql<number>`floor(least(value, ${target}))`.as('score')])
    .where('challengeId', '=', id)
    .where('onLeaderboards', '=', true)
    .$if(clubId !== null, (query) =>
      query.where('id', 'in', db.selectFrom('clubMembers').select('clubMembers.userId').where('clubId', '=', clubId)),
    );
  return rankScores(db, viewerId, scores);
}

/** It starts now, so that no owner can set one around what they have already driven. */
export function createClubChallenge(
  db: Db,
  userId: string,
  { days, ...fields }: ClubChallengeFields & { id: string; clubId: string },
): Promise<void> {
  return asOwner(db, userId, fields.clubId, async (transaction) => {
    const startsAt = new Date();
    const running = await transaction
      .selectFrom('challenges')
      .select('id')
      .where('clubId', '=', fields.clubId)
      .where('endsAt', '>', startsAt)
      .execute();
    if (running.some(({ id }) => id === fields.id)) return;
    if (running.length >= MAX_RUNNING_PER_CLUB) {
      throw new Refusal('LIMIT_REACHED', `A club can run ${MAX_RUNNING_PER_CLUB} challenges at a time`);
    }
    const endsAt = new Date(startsAt.getTime() + days * DAY_MS);
    await transaction
      .insertInto('challenges')
      .values({ ...fields, startsAt, endsAt, points: 0, badgeId: 'clubSpirit' })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'That id is taken'));
  });
}

export async function deleteClubChallenge(db: Db, userId: string, id: string): Promise<void> {
  const { clubId } = await requireChallenge(db, userId, id);
  if (!clubId) throw new Refusal('FORBIDDEN', 'Only a club’s own challenges can be withdrawn');
  await asOwner(db, userId, clubId, (transaction) =>
    transaction.deleteFrom('challenges').where('id', '=', id).execute(),
  );
}
