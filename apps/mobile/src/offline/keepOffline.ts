import { useAccount } from '../account/accountStore';
import { forgetBrowsed, keepWhatIsBrowsed } from './browsed';
import { removeDownloadsOfOthers } from './download/removal';
import { resumeOnReconnect } from './download/transfer';
import { installApp } from './install';
import { mirrorSavedRoutes, setSavedRoutesOwner } from './saved/savedRoutes';

/** Removes what any other account kept here. A guest's downloads stay. */
export function handDeviceTo(accountId: string | null): void {
  void setSavedRoutesOwner(accountId);
  void removeDownloadsOfOthers(accountId);
}

/** Call once, when the kept stores have loaded and before the session is restored. */
export function keepOffline(): void {
  const { profile } = useAccount.getState();
  if (profile) handDeviceTo(profile.id);
  useAccount.subscribe(({ profile, welcomeFor }, before) => {
    if (profile?.id === before.profile?.id) return;
    void forgetBrowsed();
    if (profile || welcomeFor !== 'expiry') handDeviceTo(profile?.id ?? null);
  });
  keepWhatIsBrowsed();
}

/** Call once the session is restored. */
export function catchUpOffline(): void {
  mirrorSavedRoutes();
  resumeOnReconnect();
  installApp();
}
