import { isCompleted } from '@scenic/core/drives/completion';
import { drivenDistanceM, judgeTrack } from '@scenic/core/drives/track';
import type { Fix } from '@scenic/core/geo/fix';
import { randomUUID } from 'expo-crypto';
import { getTimeZone } from 'react-native-localize';
import * as v from 'valibot';
import { create } from 'zustand';
import { useAccount } from '../../account/accountStore';
import { startListening, stopListening } from '../../device/tracking';
import { i18n } from '../../i18n/i18n';
import { createKeptStore } from '../../storage/keptStore';
import { rememberPosition } from '../../theme/sunPosition';
import { toast } from '../../ui/toast';
import { forgetFixes, logFixes, loggedFixes } from '../fixLog';
import { queueDrive } from '../driveQueue';

/** Only the fixes since the last settled stretch are judged again, so that hour ten costs what hour one did. */
const SETTLE_AFTER_FIXES = 600;

const RecordingSchema = v.object({
  recording: v.nullable(v.object({ id: v.string(), accountId: v.nullable(v.string()), timeZone: v.string() })),
});

/** The free drive that is under way. It outlasts a crash, and is then paused. */
export const useRecording = createKeptStore<v.InferOutput<typeof RecordingSchema>>({
  name: 'recording',
  version: 1,
  schema: RecordingSchema,
  initial: { recording: null },
});

const IDLE = { isTracking: false, points: [] as Fix[], lastFix: undefined as Fix | undefined };
export const useLiveTrack = create(() => IDLE);

let [settled, recent]: Fix[][] = [[], []];
let lastWrite: Promise<unknown> = Promise.resolve();
let hasWarnedOfStorage = false;

/** Nothing for fixes that make no drive: the server will say why. */
export function pointsOf(fixes: Fix[]): Fix[] {
  try {
    return fixes.length > 0 ? judgeTrack(fixes).points : [];
  } catch {
    return [];
  }
}

function onFixes(fixes: Fix[]): void {
  const { recording } = useRecording.getState();
  const lastFix = fixes.at(-1);
  if (!recording || !lastFix) return;
  lastWrite = lastWrite
    .then(() => logFixes(recording.id, fixes))
    .catch(() => {
      if (!hasWarnedOfStorage) toast(i18n.t('common.keepFailed'));
      hasWarnedOfStorage = true;
    });
  rememberPosition(lastFix);
  recent = [...recent, ...fixes];
  const points = [...settled, ...pointsOf(recent)];
  if (recent.length >= SETTLE_AFTER_FIXES) [settled, recent] = [points, []];
  useLiveTrack.setState({ points, lastFix });
}

/** Shows what a paused recording holds. */
export async function loadRecording(): Promise<void> {
  const { recording } = useRecording.getState();
  if (!recording || useLiveTrack.getState().isTracking) return;
  [settled, recent] = [pointsOf(await loggedFixes(recording.id)), []];
  useLiveTrack.setState({ points: settled });
}

/** Starts a recording, or goes on with the paused one. */
export async function startRecording(): Promise<void> {
  await loadRecording();
  const accountId = useAccount.getState().profile?.id ?? null;
  useRecording.setState(({ recording }) => ({
    recording: recording ?? { id: randomUUID(), accountId, timeZone: getTimeZone() },
  }));
  useLiveTrack.setState({ isTracking: true });
  try {
    await startListening(onFixes, { title: i18n.t('drives.free'), body: i18n.t('drives.record.recording') });
  } catch (error) {
    await pauseRecording();
    throw error;
  }
}

export async function pauseRecording(): Promise<void> {
  await stopListening(onFixes);
  await lastWrite;
  useLiveTrack.setState({ isTracking: false, lastFix: undefined });
}

/** Gives the drive's id, or nothing if it was too short to keep. */
export async function finishRecording(): Promise<string | undefined> {
  const { recording } = useRecording.getState();
  if (!recording) return undefined;
  await pauseRecording();
  const fixes = await loggedFixes(recording.id);
  const points = pointsOf(fixes);
  const drive = {
    ...recording,
    name: '',
    hasArrived: false,
    drivenM: drivenDistanceM(points.length > 0 ? points : fixes),
  };
  const isKept = isCompleted(drive);
  await (isKept ? queueDrive({ ...drive, endedAtMs: fixes[fixes.length - 1].atMs }) : forgetFixes(drive.id));
  [settled, recent] = [[], []];
  useRecording.setState({ recording: null });
  useLiveTrack.setState(IDLE);
  return isKept ? drive.id : undefined;
}
