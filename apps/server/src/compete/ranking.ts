import type { Rank, Ranking } from '@scenic/core/compete/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Db } from '../db/schema';
import { isNotBlocked } from '../moderation/blocks';

const TOP = 50;

export interface Score {
  id: string;
  displayName: string;
  score: number;
}

/** Equal scores share a rank, whoever got there first. A blocked driver keeps their rank and is not shown. */
export async function rankScores<From extends keyof Database>(
  db: Db,
  viewerId: string,
  scores: SelectQueryBuilder<Database, From, Score>,
): Promise<Ranking> {
  const { rows } = await sql<Score & { rank: number; place: number }>`
    select * from (
      select *, rank() over (order by score desc) as rank, row_number() over (order by score desc, display_name, id) as place
      from ${scores} as scores where score > 0
    ) as users
    where (place <= ${TOP} or id = ${viewerId}) and ${isNotBlocked(viewerId, 'users.id')}
    order by place`.execute(db);
  const toRank = ({ id, displayName, rank, score }: (typeof rows)[number]): Rank => ({
    rank,
    score,
    driver: { id, displayName },
  });
  const own = rows.find(({ id }) => id === viewerId);
  return { items: rows.filter(({ place }) => place <= TOP).map(toRank), own: own ? toRank(own) : null };
}
