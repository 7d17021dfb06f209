import * as v from 'valibot';
import { navigationRef } from '../shell/navigationRef';
import { createKeptStore } from '../storage/keptStore';

/** Kept on the device, since a phone may close the app while its driver fetches the sign-in code from their mail. */
export const usePendingInvite = createKeptStore<{ code: string | null }>({
  name: 'pendingInvite',
  version: 1,
  schema: v.object({ code: v.nullable(v.string()) }),
  initial: { code: null },
});

/** Call it when the navigator is ready. A link that opened the app comes first. True if it opened the invitation. */
export function resumeInvite(): boolean {
  const { code } = usePendingInvite.getState();
  const opened = navigationRef.getRootState()?.routes.at(-1)?.name;
  if (code === null || (opened !== 'Tabs' && opened !== 'Welcome')) return false;
  navigationRef.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Invitation', params: { code } }] });
  return true;
}
