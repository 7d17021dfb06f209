import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { ClubTables } from '../clubs/tables';
import type { CommentTables } from '../comments/tables';
import type { CompeteTables } from '../compete/tables';
import type { DriveTables } from '../drives/tables';
import type { PortfolioTables } from '../portfolio/tables';
import type { GroupDriveTables } from '../groupDrives/tables';
import type { LibraryTables } from '../library/tables';
import type { NotificationTables } from '../notifications/tables';
import type { FeedTables } from '../feed/tables';
import type { MediaTables } from '../media/tables';
import type { ModerationTables } from '../moderation/tables';
import type { OpinionTables } from '../opinions/tables';
import type { FlagTables } from '../flags/tables';
import type { MapTables } from '../maps/tables';
import type { PlaceTables } from '../places/tables';
import type { RouteTables } from '../routes/tables';

/** Every feature's tables. Names are camelCase here and snake_case in SQL. */
export type Database = MapTables &
  PlaceTables &
  RouteTables &
  AccountTables &
  LibraryTables &
  NotificationTables &
  OpinionTables &
  ClubTables &
  GroupDriveTables &
  CommentTables &
  DriveTables &
  PortfolioTables &
  CompeteTables &
  FeedTables &
  MediaTables &
  ModerationTables &
  FlagTables;

/** A transaction is a `Db` too. Inside one, use nothing else: the embedded database runs one at a time. */
export type Db = Kysely<Database>;

export interface Migration {
  /** Migrations run in the order of their names. */
  name: string;
  sql: string;
}
