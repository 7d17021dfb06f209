import { Refusal } from '@scenic/core/api/errors';
import type { Page } from '@scenic/core/api/paging';
import type { Message } from '@scenic/core/chat/contract';
import { sql } from 'kysely';
import { asMember, requireMember } from '../clubs/membership';
import type { Db } from '../db/schema';
import { readPositionCursor, toPage } from '../http/cursor';
import { isNotBlocked } from '../moderation/blocks';

const PAGE_SIZE = 40;

const messagesOf = (db: Db, clubId: string) =>
  db
    .selectFrom('clubMessages')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['clubMessages.id', 'clubId', 'number', 'text', 'clubMessages.createdAt', 'authorId', 'displayName'])
    .where('clubId', '=', clubId);

type MessageRow = Omit<Message, 'author' | 'createdAt'> & { authorId: string; displayName: string; createdAt: Date };

const toMessage = ({ authorId, displayName, createdAt, ...row }: MessageRow): Message => ({
  ...row,
  author: { id: authorId, displayName },
  createdAt: createdAt.toISOString(),
});

export async function readHistory(db: Db, viewerId: string, clubId: string, cursor?: string): Promise<Page<Message>> {
  await requireMember(db, viewerId, clubId);
  const rows = await messagesOf(db, clubId)
    .where('number', '<', sql<number>`${readPositionCursor(cursor)}::bigint`)
    .where(isNotBlocked(viewerId, 'authorId'))
    .orderBy('number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, ({ number }) => [number], toMessage);
}

export function addMessage(
  db: Db,
  authorId: string,
  { id, clubId, text }: Pick<Message, 'id' | 'clubId' | 'text'>,
): Promise<Message> {
  return asMember(db, authorId, clubId, async (transaction) => {
    const sent = messagesOf(transaction, clubId).where('clubMessages.id', '=', id).where('authorId', '=', authorId);
    const earlier = await sent.executeTakeFirst();
    if (earlier) return toMessage(earlier);
    const { lastNumber } = await transaction
      .insertInto('clubChats')
      .values({ clubId, lastNumber: 1 })
      .onConflict((conflict) => conflict.column('clubId').doUpdateSet({ lastNumber: sql`club_chats.last_number + 1` }))
      .returning('lastNumber')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('clubMessages')
      .values({ id, clubId, authorId, text, number: lastNumber })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return toMessage(await sent.executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'That id is taken')));
  });
}

export function deleteMessage(db: Db, userId: string, clubId: string, id: string): Promise<void> {
  return asMember(db, userId, clubId, async (transaction, { ownerId }) => {
    await transaction
      .deleteFrom('clubMessages')
      .where((where) => where.and(userId === ownerId ? { id, clubId } : { id, clubId, authorId: userId }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'There is no such message'));
  });
}

export async function markChatRead(db: Db, userId: string, clubId: string, number: number): Promise<void> {
  await requireMember(db, userId, clubId);
  const lastNumber = sql`coalesce((select last_number from club_chats where club_id = ${clubId}), 0)`;
  await db
    .updateTable('clubMembers')
    .set({ readNumber: sql`greatest(read_number, least(${number}::bigint, ${lastNumber}))` })
    .where((where) => where.and({ clubId, userId }))
    .execute();
}
