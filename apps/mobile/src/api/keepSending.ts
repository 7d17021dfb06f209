import { focusManager, onlineManager } from '@tanstack/react-query';
import { useAccount } from '../account/accountStore';

const RETRY_MS = 60_000;

export interface Sender {
  /** Sends what is waiting. It never fails: what could not go is tried again later. */
  send(): Promise<void>;
  /** Also sends whenever the network, the app or a driver comes back. */
  start(): void;
}

/** Runs `sendAll` for the driver who is signed in, one run at a time. */
export function keepSending(sendAll: (accountId: string) => Promise<void>): Sender {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retry);
    const { profile } = useAccount.getState();
    if (profile) await sendAll(profile.id).catch(() => void (retry = setTimeout(send, RETRY_MS)));
  }
  function send(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(run);
    isRunQueued = true;
    return lastRun;
  }
  return {
    send,
    start() {
      onlineManager.subscribe((isOnline) => isOnline && void send());
      focusManager.subscribe((isFocused) => isFocused && void send());
      useAccount.subscribe((now, before) => now.profile?.id !== before.profile?.id && void send());
      void send();
    },
  };
}

export const isSignedInAs = (accountId: string): boolean => useAccount.getState().profile?.id === accountId;
