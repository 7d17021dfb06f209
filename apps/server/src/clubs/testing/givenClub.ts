import type { TestServer } from '../../testing/startTestServer';
import { givenUser } from '../../testing/users';

/** A club of Olga's, which Marc and then Nina have joined. */
export async function givenClub(server: TestServer) {
  const [owner, member, second] = await Promise.all(
    ['Olga', 'Marc', 'Nina'].map((displayName) => givenUser(server, { displayName })),
  );
  const club = await owner.client.clubs.create({ name: 'Sunday Drivers' });
  const inviteCode = club.inviteCode!;
  await member.client.clubs.join({ inviteCode });
  await second.client.clubs.join({ inviteCode });
  return { clubId: club.id, inviteCode, owner, member, second };
}
