import type { FlagName } from '@scenic/core/flags/flags';
import type { Migration } from '../db/schema';

export interface FlagTables {
  flags: { name: FlagName; isOn: boolean };
}

export const flagsMigration: Migration = {
  name: '025-flags',
  sql: 'create table flags (name text primary key, is_on boolean not null);',
};
