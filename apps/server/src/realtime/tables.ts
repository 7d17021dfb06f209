import type { Migration } from '../db/schema';

/** Socket.IO's PostgreSQL adapter passes what is too long for NOTIFY through this table, and empties it itself. */
export const realtimeMigration: Migration = {
  name: '061-realtime',
  sql: `
    create unlogged table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea
    );`,
};
