import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { restoreSession } from '../account/session';
import { followClubs } from '../chat/socket';
import { keepRemindersInStep } from '../groupDrives/reminders';
import { followHunts } from '../compete/hunts/hunting';
import { startUploads } from '../drives/uploads';
import { reportCrash } from '../crashes/reportCrash';
import { onUncaughtError } from '../crashes/uncaught';
import { followFlags } from '../flags/flagsStore';
import { i18n } from '../i18n/i18n';
import { pollNotifications } from '../notifications/polling';
import { startOutbox } from '../outbox/appOutbox';
import { catchUpOffline, keepOffline } from '../offline/keepOffline';
import { followOpenedFiles } from '../planner/openedFile';
import { keptStoresLoaded, onKeepFailed } from '../storage/keptStore';
import { loadFonts } from '../theme/fonts';
import { toast } from '../ui/toast';
import { Providers } from './Providers';
import { RootNavigator } from './RootNavigator';

void SplashScreen.preventAutoHideAsync();

async function startServices(): Promise<void> {
  await keptStoresLoaded();
  onUncaughtError(reportCrash);
  keepOffline();
  await restoreSession();
  catchUpOffline();
  followFlags();
  followOpenedFiles();
  pollNotifications();
  followClubs();
  keepRemindersInStep();
  followHunts();
  await startUploads();
  await startOutbox();
}

export function App(): ReactNode {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    // A font that fails to load leaves the system's own, which is no reason not to start.
    void Promise.allSettled([loadFonts(), startServices()]).then(() => setReady(true));
    return onKeepFailed(() => toast(i18n.t('common.keepFailed')));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Providers>
      <RootNavigator />
    </Providers>
  );
}
