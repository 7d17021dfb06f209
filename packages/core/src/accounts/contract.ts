import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { withSession } from '../api/session';
import { CountryCodeSchema, RegionCodeSchema } from '../geo/country';
import { ProfileChangeSchema, ProfileSchema } from '../profile/profile';
import { LanguageSchema } from '../profile/settings';
import { EmailSchema, SignInCodeSchema } from './signIn';

/** `terminal`: the server has no mail server, and prints codes instead. */
const DeliverySchema = v.object({ delivery: v.picklist(['email', 'terminal']) });

export const authContract = {
  sendCode: oc
    .route({ method: 'POST', path: '/auth/code', summary: 'Sends a one-time code to an e-mail address' })
    .input(v.object({ email: EmailSchema, language: v.optional(LanguageSchema) }))
    .output(DeliverySchema),
  verify: oc
    .route({
      method: 'POST',
      path: '/auth/verify',
      summary: 'Trades the code for a session, making the account if new',
    })
    .input(v.object({ email: EmailSchema, code: SignInCodeSchema }))
    .output(v.object({ token: v.string(), profile: ProfileSchema })),
  signOut: withSession
    .route({ method: 'POST', path: '/auth/sign-out', summary: 'Ends this session' })
    .output(DoneSchema),
};

export const profileContract = {
  get: withSession.route({ method: 'GET', path: '/me', summary: 'The profile' }).output(ProfileSchema),
  update: withSession
    .route({ method: 'PATCH', path: '/me', summary: 'Changes the fields given' })
    .input(ProfileChangeSchema)
    .output(ProfileSchema),
  delete: withSession
    .route({ method: 'DELETE', path: '/me', summary: 'Deletes the account and all that it holds' })
    .output(DoneSchema),
  regions: oc
    .route({ method: 'GET', path: '/regions', summary: 'The ISO 3166-2 subdivisions of a country' })
    .input(v.object({ country: CountryCodeSchema }))
    .output(v.object({ regions: v.array(v.object({ code: RegionCodeSchema, name: v.string() })) })),
};
