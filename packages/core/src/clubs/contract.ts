import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { withSession } from '../api/session';
import { InstantSchema, typedLine, typedText, UuidSchema } from '../api/text';
import { AuthorSchema } from '../profile/profile';
import { readInviteCode } from './inviteCode';

export const CLUB_NAME_LENGTH = { min: 3, max: 40 } as const;
export const CLUB_DESCRIPTION_LENGTH = { min: 0, max: 500 } as const;
export const MAX_CLUB_MEMBERS = 500;
export const MAX_CLUBS_PER_USER = 50;

export const ClubFieldsSchema = v.object({
  name: typedLine(CLUB_NAME_LENGTH),
  description: v.optional(typedText(CLUB_DESCRIPTION_LENGTH), ''),
});
export type ClubFields = v.InferOutput<typeof ClubFieldsSchema>;

const InviteSchema = v.object({ inviteCode: v.pipe(v.string(), v.maxLength(500), v.transform(readInviteCode)) });

const ClubSchema = v.object({
  id: UuidSchema,
  name: v.string(),
  description: v.string(),
  ownerId: UuidSchema,
  /** For the owner alone, who decides who is invited. */
  inviteCode: v.nullable(v.string()),
  memberCount: v.number(),
  unreadCount: v.number(),
});
export type Club = v.InferOutput<typeof ClubSchema>;

const ClubMemberSchema = v.object({
  ...AuthorSchema.entries,
  role: v.picklist(['owner', 'member']),
  joinedAt: InstantSchema,
});
export type ClubMember = v.InferOutput<typeof ClubMemberSchema>;

export const InClubSchema = v.object({ clubId: UuidSchema });
const MemberRefSchema = v.object({ ...InClubSchema.entries, userId: UuidSchema });

export const clubsContract = {
  list: withSession
    .route({ method: 'GET', path: '/clubs', summary: 'The caller’s clubs, by name' })
    .output(v.object({ items: v.array(ClubSchema) })),
  create: withSession
    .route({ method: 'POST', path: '/clubs', summary: 'Founds a club. With an id, a retry founds no second one.' })
    .input(v.object({ id: v.optional(UuidSchema), ...ClubFieldsSchema.entries }))
    .output(ClubSchema),
  invitation: withSession
    .route({ method: 'POST', path: '/clubs/invitation', summary: 'The club that an invite code opens' })
    .input(InviteSchema)
    .output(v.pick(ClubSchema, ['name', 'description', 'memberCount'])),
  join: withSession
    .route({ method: 'POST', path: '/clubs/join', summary: 'Joins a club by its invite code' })
    .input(InviteSchema)
    .output(ClubSchema),
  get: withSession
    .route({ method: 'GET', path: '/clubs/{clubId}', summary: 'One of the caller’s clubs' })
    .input(InClubSchema)
    .output(ClubSchema),
  update: withSession
    .route({ method: 'PUT', path: '/clubs/{clubId}', summary: 'The owner changes the name and description' })
    .input(v.object({ ...InClubSchema.entries, ...ClubFieldsSchema.entries }))
    .output(DoneSchema),
  delete: withSession
    .route({ method: 'DELETE', path: '/clubs/{clubId}', summary: 'An owner who is alone deletes the club' })
    .input(InClubSchema)
    .output(DoneSchema),
  regenerateCode: withSession
    .route({ method: 'POST', path: '/clubs/{clubId}/code', summary: 'The owner replaces the invite code' })
    .input(InClubSchema)
    .output(v.object({ inviteCode: v.string() })),
  members: withSession
    .route({ method: 'GET', path: '/clubs/{clubId}/members', summary: 'The owner, then members as they joined' })
    .input(InClubSchema)
    .output(v.object({ items: v.array(ClubMemberSchema) })),
  removeMember: withSession
    .route({ method: 'DELETE', path: '/clubs/{clubId}/members/{userId}', summary: 'The owner removes a member' })
    .input(MemberRefSchema)
    .output(DoneSchema),
  transfer: withSession
    .route({ method: 'POST', path: '/clubs/{clubId}/transfer', summary: 'The owner hands the club to a member' })
    .input(MemberRefSchema)
    .output(DoneSchema),
  leave: withSession
    .route({ method: 'POST', path: '/clubs/{clubId}/leave', summary: 'Leaves a club. Its owner cannot.' })
    .input(InClubSchema)
    .output(DoneSchema),
};
