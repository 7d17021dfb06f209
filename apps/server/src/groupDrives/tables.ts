import type { CarPosition, RegroupPoint } from '@scenic/core/convoy/contract';
import type { Closures, ConvoyRole, MeetingPlace, RsvpAnswer } from '@scenic/core/groupDrives/contract';
import type { Directions } from '@scenic/core/routing/directions';
import type { Generated, JSONColumnType } from 'kysely';
import type { Migration } from '../db/schema';

type OptionalJson<Value extends object> = JSONColumnType<Value | null, string | null | undefined, string | null>;

export interface GroupDriveTables {
  groupDrives: {
    id: string;
    clubId: string;
    /** The drive is the club's, so it outlives its organiser's account. */
    organiserId: string | null;
    title: string;
    note: string;
    meetAt: Date;
    timeZone: string;
    meetingPlace: JSONColumnType<MeetingPlace>;
    routeId: string | null;
    directions: JSONColumnType<Directions>;
    closures: JSONColumnType<Closures>;
    /** The status follows from these three and the clock, so no job has to run on time. */
    liveAt: Date;
    endsAt: Date;
    isCancelled: Generated<boolean>;
    revision: Generated<number>;
    regroup: OptionalJson<RegroupPoint>;
  };
  /** A row goes with its membership, and takes the position with it. */
  rsvps: {
    driveId: string;
    clubId: string;
    userId: string;
    answer: RsvpAnswer;
    role: ConvoyRole | null;
    sharesLocation: Generated<boolean>;
    position: OptionalJson<CarPosition>;
    positionAt: Date | null;
  };
}

export const groupDrivesMigration: Migration = {
  name: '062-group-drives',
  sql: `
    create table group_drives (
      id uuid primary key,
      club_id uuid not null references clubs on delete cascade,
      organiser_id uuid references users on delete set null,
      title text not null,
      note text not null,
      meet_at timestamptz not null,
      time_zone text not null,
      meeting_place jsonb not null,
      route_id text collate "C" references routes on delete set null,
      directions json not null,
      closures jsonb not null,
      live_at timestamptz not null,
      ends_at timestamptz not null,
      is_cancelled boolean not null default false,
      revision integer not null default 0,
      regroup jsonb
    );
    create index on group_drives (club_id, meet_at);
    create index on group_drives (organiser_id);
    create index on group_drives (route_id);
    create table rsvps (
      drive_id uuid not null references group_drives on delete cascade,
      club_id uuid not null,
      user_id uuid not null,
      answer text not null,
      role text,
      shares_location boolean not null default false,
      position jsonb,
      position_at timestamptz,
      primary key (drive_id, user_id),
      unique (drive_id, role),
      foreign key (club_id, user_id) references club_members on delete cascade,
      constraint only_attendees_take_part check (answer = 'yes' or (role is null and not shares_location)),
      constraint no_position_without_consent check (shares_location or position is null)
    );
    create index on rsvps (club_id, user_id);`,
};
