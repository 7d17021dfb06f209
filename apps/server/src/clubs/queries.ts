import type { Club, ClubMember } from '@scenic/core/clubs/contract';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { isNotBlocked } from '../moderation/blocks';
import { noSuchClub, requireMember } from './membership';

export const MEMBER_COUNT = sql<number>`(select count(*) from club_members where club_id = clubs.id)`.as('memberCount');

const clubsOf = (db: Db, userId: string) =>
  db
    .selectFrom('clubs')
    .innerJoin('clubMembers as me', 'me.clubId', 'clubs.id')
    .where('me.userId', '=', userId)
    .select(({ selectFrom }) => [
      'clubs.id',
      'name',
      'description',
      'ownerId',
      sql<string | null>`case when owner_id = me.user_id then invite_code end`.as('inviteCode'),
      MEMBER_COUNT,
      selectFrom('clubMessages')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('clubMessages.clubId', '=', 'clubs.id')
        .whereRef('number', '>', 'me.readNumber')
        .where('authorId', '!=', userId)
        .where(isNotBlocked(userId, 'clubMessages.authorId'))
        .$asScalar()
        .$notNull()
        .as('unreadCount'),
    ]);

export const listClubs = (db: Db, userId: string): Promise<Club[]> =>
  clubsOf(db, userId)
    .orderBy(sql`lower(name)`)
    .execute();

export const readClub = (db: Db, userId: string, clubId: string): Promise<Club> =>
  clubsOf(db, userId).where('clubs.id', '=', clubId).executeTakeFirstOrThrow(noSuchClub);

export async function listMembers(db: Db, viewerId: string, clubId: string): Promise<ClubMember[]> {
  await requireMember(db, viewerId, clubId);
  const rows = await db
    .selectFrom('clubMembers')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['users.id', 'displayName', 'joinedAt', sql<boolean>`owner_id = user_id`.as('isOwner')])
    .where('clubId', '=', clubId)
    .orderBy('isOwner', 'desc')
    .orderBy('joinedAt')
    .execute();
  return rows.map(({ isOwner, joinedAt, ...member }) => ({
    ...member,
    role: isOwner ? 'owner' : 'member',
    joinedAt: joinedAt.toISOString(),
  }));
}
