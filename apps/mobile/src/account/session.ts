import type { Profile } from '@scenic/core/profile/profile';
import { api } from '../api/client';
import { queryClient } from '../api/connection';
import { setCredentials } from '../api/send';
import { forgetSecret, keepSecret, readSecret } from '../device/keychain';
import { useSettings } from '../settings/settingsStore';
import { useAccount } from './accountStore';
import { forgetUnsentOf } from './forgetAccount';
import { adoptProfile, keepProfileInStep, syncProfile } from './profileSync';

const TOKEN = 'session';

async function becomeGuest(welcomeFor: 'start' | 'expiry'): Promise<void> {
  setCredentials(null);
  useAccount.setState({ profile: null, unsent: {}, welcomeFor });
  // The next person at this device must see nothing that was fetched for the last.
  queryClient.getMutationCache().clear();
  void queryClient.resetQueries();
  await forgetSecret(TOKEN);
}

const sendWith = (token: string): void => setCredentials({ token, onExpired: () => void becomeGuest('expiry') });

/** Needs no network, so the app starts signed in where there is no signal. */
export async function restoreSession(): Promise<void> {
  const token = await readSecret(TOKEN).catch(() => null);
  const { profile } = useAccount.getState();
  if (profile && token) sendWith(token);
  else if (profile) await becomeGuest('expiry');
  // iOS keeps the keychain when an app is deleted.
  else if (token) await forgetSecret(TOKEN);
  keepProfileInStep();
}

export async function signIn(email: string, code: string): Promise<Profile> {
  const { token, profile } = await api.auth.verify({ email, code });
  await keepSecret(TOKEN, token);
  sendWith(token);
  // A new account starts from what the guest had set; a returning driver gets their own settings back.
  adoptProfile(profile, profile.onboarded ? {} : useSettings.getState());
  void syncProfile();
  void queryClient.invalidateQueries();
  return profile;
}

export async function signOut(): Promise<void> {
  await syncProfile();
  // Without a connection the token is still forgotten here, and nobody else holds it.
  await api.auth.signOut().catch(() => {});
  await becomeGuest('start');
}

export async function deleteAccount(): Promise<void> {
  const { profile } = useAccount.getState();
  await api.profile.delete();
  await becomeGuest('start');
  if (profile) await forgetUnsentOf(profile.id);
}
