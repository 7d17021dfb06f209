import { type Hunt, HUNT_ACCURACY_M, HuntSchema, MAX_HUNT_FIXES } from '@scenic/core/compete/hunts';
import { type Fix, FixSchema } from '@scenic/core/geo/fix';
import { distanceM } from '@scenic/core/geo/measure';
import * as v from 'valibot';
import { create } from 'zustand';
import { useAccount } from '../../account/accountStore';
import { api, queries } from '../../api/client';
import { queryClient } from '../../api/connection';
import { failureOf } from '../../api/failure';
import { isSignedInAs, keepSending } from '../../api/keepSending';
import { speech } from '../../device/speech';
import { startListening, stopListening } from '../../device/tracking';
import { useDrivePrefs } from '../../drive/drivePrefs';
import { useFlags } from '../../flags/flagsStore';
import { i18n, localeOf } from '../../i18n/i18n';
import { refreshEarnings } from '../../portfolio/refresh';
import { useSettings } from '../../settings/settingsStore';
import { createKeptStore } from '../../storage/keptStore';
import { defineTable } from '../../storage/table';
import { toast } from '../../ui/toast';
import { huntTitle } from './wording';

/** Close enough together to catch any checkpoint that the road passes through. */
const KEEP_A_FIX = { afterM: 20, orAfterMs: 10_000 };
const REPORT_EVERY_MS = 3000;

const UnjudgedSchema = v.object({ key: v.string(), accountId: v.string(), huntId: v.string(), fix: FixSchema });
const unjudged = defineTable({ name: 'huntFixes', version: 1, schema: UnjudgedSchema });

const LastHuntSchema = v.object({ last: v.nullable(v.object({ accountId: v.string(), hunt: HuntSchema })) });

/** The hunt that was last played, so that its clue can be read without signal. */
export const useLastHunt = createKeptStore<v.InferOutput<typeof LastHuntSchema>>({
  name: 'lastHunt',
  version: 1,
  schema: LastHuntSchema,
  initial: { last: null },
});

interface Hunting {
  /** Null unless positions are being taken. */
  playing: { accountId: string; huntId: string } | null;
  lastFix?: Fix;
  /** The last report did not reach the server. */
  isBehind: boolean;
}
export const useHunting = create<Hunting>(() => ({ playing: null, isBehind: false }));

let lastKept: Fix | undefined;
let lastReportMs = 0;
let reportTimer: ReturnType<typeof setTimeout> | undefined;

/** Also aloud, since the driver's eyes are on the road and the screen may be locked. */
function announce(text: string): void {
  toast(text);
  if (useDrivePrefs.getState().isMuted) return;
  void speech
    .chooseVoice(localeOf(useSettings.getState().language))
    .then((hasVoice) => hasVoice && speech.say(text, () => {}));
}

function adopt(accountId: string, hunt: Hunt): void {
  const { last } = useLastHunt.getState();
  queryClient.setQueryData(
    queries.hunts.list.queryKey(),
    (list) => list && { ...list, items: list.items.map((other) => (other.id === hunt.id ? hunt : other)) },
  );
  if (hunt.finishedAt) refreshEarnings();
  if (last?.hunt.id !== hunt.id || last.hunt.reachedIndex === hunt.reachedIndex) return;
  useLastHunt.setState({ last: { accountId, hunt } });
  announce(
    hunt.finishedAt ? i18n.t('compete.hunt.finished') : i18n.t('compete.hunt.reached', { number: hunt.reachedIndex }),
  );
  if (hunt.finishedAt) void stopHunting();
}

async function reportAll(accountId: string): Promise<void> {
  for (;;) {
    const own = (await unjudged.list()).filter((row) => row.accountId === accountId);
    if (own.length === 0 || !isSignedInAs(accountId)) return useHunting.setState({ isBehind: false });
    const { huntId: id } = own[0];
    const batch = own.filter(({ huntId }) => huntId === id).slice(0, MAX_HUNT_FIXES);
    try {
      const hunt = await api.hunts.report({ id, fixes: batch.map(({ fix }) => fix) });
      if (isSignedInAs(accountId)) adopt(accountId, hunt);
    } catch (error) {
      useHunting.setState({ isBehind: true });
      // The fixes of a hunt that is gone have nothing left to wait for.
      if (failureOf(error) !== 'NOT_FOUND') throw error;
    }
    await Promise.all(batch.map(({ key }) => unjudged.remove(key)));
    if (own.length === batch.length) return useHunting.setState({ isBehind: false });
  }
}

const reporter = keepSending(reportAll);

/** Driven by the fixes, since timers may not run behind a locked screen. The timer catches the last of them. */
function reportSoon(): void {
  clearTimeout(reportTimer);
  // The reporter tries again by itself, and hours of fixes should not be read for each new one.
  if (useHunting.getState().isBehind) return;
  const waitMs = lastReportMs + REPORT_EVERY_MS - Date.now();
  if (waitMs > 0) return void (reportTimer = setTimeout(reportSoon, waitMs));
  lastReportMs = Date.now();
  void reporter.send();
}

function onFixes(fixes: Fix[]): void {
  const { playing } = useHunting.getState();
  if (!playing) return;
  useHunting.setState({ lastFix: fixes.at(-1) });
  const writes = fixes.flatMap((fix) => {
    const isNew =
      !lastKept || distanceM(lastKept, fix) >= KEEP_A_FIX.afterM || fix.atMs - lastKept.atMs >= KEEP_A_FIX.orAfterMs;
    if (fix.accuracyM >= HUNT_ACCURACY_M || !isNew) return [];
    lastKept = fix;
    const key = String(fix.atMs).padStart(15, '0');
    return unjudged.put(key, { key, ...playing, fix });
  });
  if (writes.length > 0) Promise.all(writes).then(reportSoon, () => toast(i18n.t('common.keepFailed')));
}

export function stopHunting(): Promise<void> {
  useHunting.setState({ playing: null, lastFix: undefined });
  return stopListening(onFixes);
}

export async function startHunting(hunt: Hunt): Promise<void> {
  const accountId = useAccount.getState().profile?.id;
  if (!accountId) return;
  lastKept = undefined;
  useLastHunt.setState({ last: { accountId, hunt } });
  useHunting.setState({ playing: { accountId, huntId: hunt.id } });
  try {
    await startListening(onFixes, { title: huntTitle(hunt, i18n.t), body: i18n.t('compete.hunt.playing') });
  } catch (error) {
    await stopHunting();
    throw error;
  }
}

/** Reports what an earlier run left behind, and ends a hunt when its driver signs out or hunts are switched off. */
export function followHunts(): void {
  function stopIfBarred() {
    const { playing } = useHunting.getState();
    if (playing && !(isSignedInAs(playing.accountId) && useFlags.getState().treasureHunts)) void stopHunting();
  }
  useAccount.subscribe(stopIfBarred);
  useFlags.subscribe(stopIfBarred);
  reporter.start();
}

export async function forgetHuntsOf(accountId: string): Promise<void> {
  if (useLastHunt.getState().last?.accountId === accountId) useLastHunt.setState({ last: null });
  for (const kept of await unjudged.list()) if (kept.accountId === accountId) await unjudged.remove(kept.key);
}
