import * as v from 'valibot';
import { createKeptStore } from '../storage/keptStore';

export const useDrivePrefs = createKeptStore({
  name: 'drivePrefs',
  version: 1,
  schema: v.object({ isMuted: v.boolean(), warnsOfHairpins: v.boolean(), warnsOfViewpoints: v.boolean() }),
  initial: { isMuted: false, warnsOfHairpins: true, warnsOfViewpoints: true },
});
