import { DONE } from '@scenic/core/api/done';
import { api } from '../http/context';
import { sweepMedia } from '../media/sweep';
import { userApi } from './access';
import { issueCode, redeemCode } from './codes';
import { deleteAccount, findOrCreateProfile, readProfile, updateProfile } from './profiles';
import { regionsOf } from './regions';
import { endSession, startSession } from './sessions';

export const authHandlers = api.auth.router({
  sendCode: api.auth.sendCode.handler(async ({ input: { email, language = 'en' }, context }) => {
    await context.codeSender.send(email, await issueCode(context, email, context.guest), language);
    return { delivery: context.codeSender.delivery };
  }),
  verify: api.auth.verify.handler(async ({ input, context }) => {
    await redeemCode(context, input, context.guest);
    const profile = await findOrCreateProfile(context.db, input.email);
    return { token: await startSession(context, profile.id), profile };
  }),
  signOut: userApi.auth.signOut.handler(async ({ context: { db, session, realtime } }) => {
    await endSession(db, session.id);
    realtime.disconnect(session.id);
    return DONE;
  }),
});

export const profileHandlers = api.profile.router({
  get: userApi.profile.get.handler(({ context: { db, userId } }) => readProfile(db, userId)),
  update: userApi.profile.update.handler(({ input, context: { db, userId } }) => updateProfile(db, userId, input)),
  delete: userApi.profile.delete.handler(async ({ context: { db, userId, realtime, jobs } }) => {
    await deleteAccount(db, userId);
    realtime.disconnect(userId);
    await jobs.send(db, sweepMedia, {});
    return DONE;
  }),
  regions: api.profile.regions.handler(({ input }) => ({ regions: regionsOf(input.country) })),
});
