import { randomUUID } from 'node:crypto';
import type { ServerEvents } from '@scenic/core/chat/events';
import { aDrive, daysAgoMs } from '../../drives/testing/aDrive';
import { FROM_HOME } from '../../feed/testing/givenPost';
import type { Scene } from './scene';

export type Role = keyof Scene['users'];

/** Who is let in. Those in `forbidden` know of the thing and get 403; to all others it does not exist. */
export interface Audience {
  allowed: Role[];
  forbidden?: Role[];
}

const SIGNED_IN: Audience = { allowed: ['outsider', 'removed', 'blocked', 'member', 'owner'] };
const UNBLOCKED: Audience = { allowed: ['outsider', 'removed', 'member', 'owner'] };
const NOT_REMOVED: Audience = { allowed: ['outsider', 'blocked', 'member', 'owner'] };
const MEMBERS: Audience = { allowed: ['blocked', 'member', 'owner'] };
const CLUB_READERS: Audience = { allowed: ['member', 'owner'] };
const CLUB_OWNER: Audience = { allowed: ['owner'], forbidden: ['blocked', 'member'] };
const OWNER: Audience = { allowed: ['owner'] };

/** Needs no session. Its replies are still searched for what must not leak. */
export const OPEN = 'open';
/** Marks a call after which the scene is no longer as it was. */
const SPOILS = 'spoils';

/** The path's parameters, with the query or the body. */
type Input = (scene: Scene) => object;
export type Rule = [audience: Audience | typeof OPEN, input?: Input, effect?: typeof SPOILS];

const plus =
  (input: Input, more: object): Input =>
  (scene) => ({ ...input(scene), ...more });
const fresh =
  (input: Input): Input =>
  (scene) => ({ id: randomUUID(), ...input(scene) });

const club: Input = ({ clubId }) => ({ clubId });
const aMember: Input = ({ clubId, users }) => ({ clubId, userId: users.member.id });
const invite: Input = ({ inviteCode }) => ({ inviteCode });
const clubPost: Input = (scene) => ({ id: scene.clubPost.id });
const publicPost: Input = (scene) => ({ id: scene.publicPost.id });
const onClubPost: Input = (scene) => ({ targetType: 'post', targetId: scene.clubPost.id });
const clubRoute: Input = (scene) => ({ id: scene.clubPost.routeId });
const saved: Input = (scene) => ({ id: scene.savedId });
const drive: Input = (scene) => ({ id: scene.driveId });
const groupDrive: Input = (scene) => ({ id: scene.groupDriveId });
const challenge: Input = (scene) => ({ id: scene.challengeId });
const theDeleted: Input = ({ users }) => ({ userId: users.deleted.id });
const named = { name: 'Another name' };

/** One line for each route of the server. A route without one fails the access test. */
// prettier-ignore
export const RULES: Record<string, Rule> = {
  'GET /health': [OPEN],
  'GET /openapi.json': [OPEN],
  'GET /flags': [OPEN],
  'GET /operator': [OPEN],
  'GET /regions': [OPEN],
  'GET /maps': [OPEN],
  'GET /routes': [OPEN],
  'GET /poi': [OPEN],
  'GET /geocode': [OPEN],
  'GET /geocode/reverse': [OPEN],
  'GET /opening-hours': [OPEN],
  'GET /route-countries': [OPEN],
  'GET /venue-countries': [OPEN],
  'GET /venues': [OPEN],
  'GET /hunts': [OPEN],
  'GET /challenges': [OPEN],
  'GET /drivers/:id': [OPEN, ({ users }) => ({ id: users.member.id })],
  'POST /auth/code': [OPEN],
  'POST /auth/verify': [OPEN],
  'POST /directions': [OPEN],
  'POST /directions/check': [OPEN],
  'POST /directions/reverse': [OPEN],
  'POST /poi/along': [OPEN],
  'POST /crashes': [OPEN],
  'POST /loops': [OPEN],
  'POST /reroute': [OPEN],
  'POST /gpx': [OPEN],
  'POST /offline/plan': [OPEN],
  'POST /offline/roads': [OPEN],
  'POST /offline/plan': [OPEN],
  'POST /offline/roads': [OPEN],
  'GET /map/style.json': [OPEN],
  'GET /map/picture.webp': [OPEN],
  'GET /map/:build/tiles/:z/:x/:y.mvt': [OPEN],
  'GET /map/:build/terrain/:z/:x/:y.webp': [OPEN],
  'GET /map/:build/glyphs/:font/:first-:last.pbf': [OPEN],

  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN],
  'DELETE /me': [SIGNED_IN, undefined, SPOILS],
  'POST /auth/sign-out': [SIGNED_IN, undefined, SPOILS],
  'GET /me/export': [SIGNED_IN],
  'GET /me/portfolio': [SIGNED_IN],
  'GET /me/roads': [SIGNED_IN],
  'GET /me/passes': [SIGNED_IN],
  'GET /suggestions': [SIGNED_IN],
  'GET /leaderboard': [SIGNED_IN],
  'GET /notifications': [SIGNED_IN],
  'POST /notifications/read': [SIGNED_IN, () => ({ position: 1 })],

  'GET /me/routes': [SIGNED_IN],
  'POST /me/routes': [SIGNED_IN, fresh(() => ({ ...named, directions: FROM_HOME }))],
  'PATCH /me/routes/:id': [OWNER, plus(saved, named), SPOILS],
  'DELETE /me/routes/:id': [OWNER, saved, SPOILS],
  'POST /me/routes/:id/preview': [OWNER, saved],
  'PUT /me/routes/:id/public': [OWNER, plus(saved, named)],
  'DELETE /me/routes/:id/public': [OWNER, saved],
  'GET /routes/:id': [CLUB_READERS, clubRoute],
  'GET /routes/:id/ties': [CLUB_READERS, clubRoute],
  'POST /routes/:id/save': [CLUB_READERS, clubRoute],
  'GET /routes/:id/opinions': [CLUB_READERS, clubRoute],
  'PUT /routes/:id/rating': [CLUB_READERS, plus(clubRoute, { stars: 4 })],
  'POST /routes/:id/tags': [CLUB_READERS, plus(clubRoute, { tag: 'twisty' })],
  'DELETE /routes/:id/tags': [CLUB_READERS, plus(clubRoute, { tag: 'twisty' })],

  'GET /feed': [MEMBERS, club],
  'POST /posts': [MEMBERS, fresh(({ clubId, meeting }) => ({ clubId, routeId: meeting.routeId }))],
  'POST /post-preview': [OWNER, (scene) => ({ routeId: scene.savedId })],
  'GET /posts/:id': [CLUB_READERS, clubPost],
  'DELETE /posts/:id': [OWNER, clubPost, SPOILS],
  'PUT /posts/:id/like': [CLUB_READERS, clubPost],
  'DELETE /posts/:id/like': [UNBLOCKED, publicPost],
  'PUT /media': [SIGNED_IN, fresh(() => ({}))],
  'GET /media/*': [CLUB_READERS, (scene) => ({ '*': scene.clubPost.photoKeys[0] })],
  'GET /comments': [CLUB_READERS, onClubPost],
  'POST /comments': [CLUB_READERS, fresh(plus(onClubPost, { text: 'Nice' }))],
  'DELETE /comments/:id': [OWNER, (scene) => ({ id: scene.commentId }), SPOILS],
  'POST /reports': [CLUB_READERS, plus(onClubPost, { reason: 'spam' })],
  'GET /me/blocks': [SIGNED_IN],
  'PUT /me/blocks/:userId': [{ allowed: [] }, theDeleted],
  'DELETE /me/blocks/:userId': [SIGNED_IN, theDeleted],

  'GET /clubs': [SIGNED_IN],
  'POST /clubs': [SIGNED_IN, () => named],
  'POST /clubs/invitation': [NOT_REMOVED, invite],
  'POST /clubs/join': [NOT_REMOVED, invite, SPOILS],
  'GET /clubs/:clubId': [MEMBERS, club],
  'PUT /clubs/:clubId': [CLUB_OWNER, plus(club, named), SPOILS],
  'DELETE /clubs/:clubId': [CLUB_OWNER, club],
  'POST /clubs/:clubId/code': [CLUB_OWNER, club, SPOILS],
  'GET /clubs/:clubId/members': [MEMBERS, club],
  'DELETE /clubs/:clubId/members/:userId': [CLUB_OWNER, aMember, SPOILS],
  'POST /clubs/:clubId/transfer': [CLUB_OWNER, aMember, SPOILS],
  'POST /clubs/:clubId/leave': [MEMBERS, club, SPOILS],
  'GET /clubs/:clubId/messages': [MEMBERS, club],
  'POST /clubs/:clubId/messages': [MEMBERS, fresh(plus(club, { text: 'Hello' }))],
  'POST /clubs/:clubId/messages/read': [MEMBERS, plus(club, { number: 1 })],
  'DELETE /clubs/:clubId/messages/:id': [OWNER, ({ clubId, messageId }) => ({ clubId, id: messageId }), SPOILS],

  'GET /group-drives': [SIGNED_IN],
  'GET /clubs/:clubId/drives': [MEMBERS, club],
  'POST /clubs/:clubId/drives/preview': [MEMBERS, ({ meeting }) => meeting],
  'POST /clubs/:clubId/drives': [MEMBERS, fresh(({ meeting }) => meeting)],
  'GET /group-drives/:id': [MEMBERS, groupDrive],
  'GET /group-drives/:id/line': [MEMBERS, groupDrive],
  'GET /group-drives/:id/calendar': [MEMBERS, groupDrive],
  'PUT /group-drives/:id': [CLUB_OWNER, ({ meeting, groupDriveId }) => ({ ...meeting, id: groupDriveId })],
  'PUT /group-drives/:id/rsvp': [MEMBERS, plus(groupDrive, { answer: 'yes' })],
  'PUT /group-drives/:id/role': [CLUB_OWNER, (scene) => ({ ...groupDrive(scene), ...aMember(scene), role: 'tail' })],
  'POST /group-drives/:id/start': [CLUB_OWNER, groupDrive],
  'GET /group-drives/:id/convoy': [MEMBERS, groupDrive],
  'PUT /group-drives/:id/position': [MEMBERS, plus(groupDrive, { position: null })],
  'PUT /group-drives/:id/regroup': [CLUB_OWNER, plus(groupDrive, { point: null })],
  'POST /group-drives/:id/finish': [CLUB_OWNER, groupDrive, SPOILS],
  'POST /group-drives/:id/cancel': [CLUB_OWNER, groupDrive, SPOILS],

  'GET /drives': [SIGNED_IN],
  'POST /drives': [SIGNED_IN, () => aDrive(daysAgoMs(2))],
  'GET /drives/:id': [OWNER, drive],
  'GET /drives/:id/directions': [OWNER, drive],
  'POST /challenges': [CLUB_OWNER, fresh((scene) => scene.challenge)],
  'GET /challenges/:id/ranking': [MEMBERS, challenge],
  'DELETE /challenges/:id': [CLUB_OWNER, challenge, SPOILS],
  'POST /hunts/:id/fixes': [{ allowed: [] }, () => ({ id: 'no-such-hunt', fixes: [] })],
};

/** Who hears each socket event, and how the owner causes it. The compiler asks for a line for each event. */
export const EVENT_RULES: Record<keyof ServerEvents, [Audience, (scene: Scene) => Promise<unknown>]> = {
  message: [
    CLUB_READERS,
    ({ users, clubId }) => users.owner.client.chat.send({ clubId, id: randomUUID(), text: 'Hi' }),
  ],
  clubChanged: [MEMBERS, ({ users, clubId }) => users.owner.client.clubs.update({ clubId, ...named })],
};
