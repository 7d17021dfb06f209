import { randomUUID } from 'node:crypto';
import { givenClub } from '../../clubs/testing/givenClub';
import { aDrive, daysAgoMs } from '../../drives/testing/aDrive';
import { FROM_HOME, givenPost } from '../../feed/testing/givenPost';
import { givenListedRoute } from '../../testing/routes';
import type { TestServer } from '../../testing/startTestServer';
import { givenUser } from '../../testing/users';

/** Written into all that the owner makes, so that a leak shows in any reply. */
export const MARKS = { club: 'CLUB-ONLY', writing: 'BY-OWNER', private: 'OWNER-ONLY' };

/** A club whose owner has made one of everything, and a driver in each relation to that owner. */
export async function givenScene(server: TestServer) {
  const { clubId, inviteCode, owner, member, second: blocked } = await givenClub(server);
  const [outsider, removed, deleted] = await Promise.all([givenUser(server), givenUser(server), givenUser(server)]);
  const { client } = owner;
  await Promise.all([removed, deleted].map((user) => user.client.clubs.join({ inviteCode })));
  await Promise.all([
    client.clubs.update({ clubId, name: MARKS.club }),
    client.clubs.removeMember({ clubId, userId: removed.id }),
    client.moderation.block({ userId: blocked.id }),
    deleted.client.profile.delete(),
  ]);

  const text = `${MARKS.club} ${MARKS.writing}`;
  const [savedId, commentId, messageId, groupDriveId, challengeId] = Array.from({ length: 5 }, () => randomUUID());
  const drive = { ...aDrive(daysAgoMs(1)), name: MARKS.private };
  const meetAt = new Date(Date.now() + 1_800_000).toISOString();
  const meeting = { clubId, title: MARKS.club, meetAt, routeId: await givenListedRoute(server.db) };
  const challenge = { clubId, title: MARKS.club, type: 'distance', target: 100, days: 7, isCompetition: true } as const;
  const [clubPost, publicPost] = await Promise.all([
    givenPost(server, owner, { clubId, caption: text, line: FROM_HOME, routeName: text }),
    givenPost(server, owner, { caption: `${MARKS.writing} ${owner.id}` }),
    client.library.create({ id: savedId, name: MARKS.private, directions: FROM_HOME }),
    client.chat.send({ clubId, id: messageId, text }),
    client.groupDrives.schedule({ ...meeting, id: groupDriveId }),
    client.challenges.create({ ...challenge, id: challengeId }),
    client.drives.upload(drive),
  ]);
  await Promise.all([
    client.comments.add({ id: commentId, targetType: 'post', targetId: clubPost.id, text }),
    ...[owner, member, blocked].map((user) => user.client.groupDrives.rsvp({ id: groupDriveId, answer: 'yes' })),
  ]);

  return {
    users: { outsider, removed, deleted, blocked, member, owner },
    ...{ clubId, inviteCode, clubPost, publicPost, meeting, challenge },
    ...{ savedId, commentId, messageId, groupDriveId, challengeId, driveId: drive.id },
  };
}

export type Scene = Awaited<ReturnType<typeof givenScene>>;
