import { Refusal } from '@scenic/core/api/errors';
import { sql } from 'kysely';
import { api } from './context';

export const healthHandler = api.health.handler(async ({ context }) => {
  await sql`select 1`.execute(context.db).catch(() => {
    throw new Refusal('DATABASE_UNAVAILABLE', 'The database does not answer');
  });
  return { status: 'ok' };
});
