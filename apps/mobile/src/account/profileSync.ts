import type { Profile, ProfileChange } from '@scenic/core/profile/profile';
import { type Settings, SettingsSchema } from '@scenic/core/profile/settings';
import { focusManager, onlineManager } from '@tanstack/react-query';
import * as v from 'valibot';
import { api, queries } from '../api/client';
import { queryClient } from '../api/connection';
import { failureOf } from '../api/failure';
import { useSettings } from '../settings/settingsStore';
import { useAccount } from './accountStore';

const SEND_AFTER_MS = 600;

let sendTimer: ReturnType<typeof setTimeout> | undefined;
let lastSync: Promise<void> = Promise.resolve();

/** The fields of `fields` that `other` does not have the same. */
const differing = <Fields extends object>(fields: Fields, other: Partial<Fields>): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(other[name as keyof Fields]),
    ),
  ) as Partial<Fields>;

/** Takes the server's profile, with the changes that it has not heard of on top. */
export function adoptProfile(fromServer: Profile, unsent: ProfileChange): void {
  const profile = { ...fromServer, ...unsent };
  useAccount.setState({ profile, unsent });
  const changed = differing(v.parse(SettingsSchema, profile), useSettings.getState());
  if (Object.keys(changed).length > 0) useSettings.setState(changed);
}

/** Applies at once, and reaches the server when it can. */
export function changeProfile(change: ProfileChange): void {
  const { profile, unsent } = useAccount.getState();
  if (!profile) return;
  useAccount.setState({ profile: { ...profile, ...change }, unsent: { ...unsent, ...change } });
  clearTimeout(sendTimer);
  sendTimer = setTimeout(syncProfile, SEND_AFTER_MS);
}

async function exchange(): Promise<void> {
  const { profile, unsent: sent } = useAccount.getState();
  if (!profile) return;
  const hasChanges = Object.keys(sent).length > 0;
  const fromServer = await (hasChanges ? api.profile.update(sent) : api.profile.get()).catch((error: unknown) => {
    // A change that is refused for good would hold back all later ones.
    if (failureOf(error) === 'BAD_REQUEST') return api.profile.get();
    throw error;
  });
  const now = useAccount.getState();
  if (now.profile?.id !== fromServer.id) return;
  adoptProfile(fromServer, differing(now.unsent, sent));
  if (hasChanges) void queryClient.invalidateQueries({ queryKey: queries.suggestions.key() });
}

/** One exchange at a time, so that an old reply cannot undo a new change. What fails stays unsent for the next. */
export const syncProfile = (): Promise<void> => (lastSync = lastSync.then(exchange).catch(() => {}));

function followSettings(settings: Settings): void {
  const { profile } = useAccount.getState();
  const change = profile ? differing(settings, profile) : {};
  if (Object.keys(change).length > 0) changeProfile(change);
}

/** From here on, the settings on the device and the profile on the server follow each other. */
export function keepProfileInStep(): void {
  useSettings.subscribe(followSettings);
  onlineManager.subscribe((isOnline) => isOnline && void syncProfile());
  focusManager.subscribe((isFocused) => isFocused && void syncProfile());
  void syncProfile();
}
