import { randomUUID } from 'node:crypto';
import type { ProfileChange } from '@scenic/core/profile/profile';
import { findOrCreateProfile, updateProfile } from '../accounts/profiles';
import { startSession } from '../accounts/sessions';
import type { TestServer } from './startTestServer';

/** A new driver who is signed in. */
export async function givenUser(server: TestServer, profile: ProfileChange = {}) {
  const { id, email } = await findOrCreateProfile(server.db, `${randomUUID()}@example.com`);
  await updateProfile(server.db, id, profile);
  const token = await startSession(server.services, id);
  return { id, email, token, client: server.clientFor(token) };
}

export type TestUser = Awaited<ReturnType<typeof givenUser>>;
