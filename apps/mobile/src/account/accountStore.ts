import { ProfileChangeSchema, ProfileSchema } from '@scenic/core/profile/profile';
import * as v from 'valibot';
import { createKeptStore } from '../storage/keptStore';

const AccountSchema = v.object({
  /** Null for a guest. */
  profile: v.nullable(ProfileSchema),
  /** Changes that have applied here, and that the server has yet to hear of. */
  unsent: ProfileChangeSchema,
  /** Why Welcome is to be shown at the next good moment. */
  welcomeFor: v.nullable(v.picklist(['start', 'expiry'])),
});

export const useAccount = createKeptStore<v.InferOutput<typeof AccountSchema>>({
  name: 'account',
  version: 1,
  schema: AccountSchema,
  initial: { profile: null, unsent: {}, welcomeFor: 'start' },
});

export const useProfile = () => useAccount((account) => account.profile);
