import type { DownloadPlan } from '@scenic/core/offline/plan';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useAccount } from '../../account/accountStore';
import { isOnline } from '../../api/connection';
import { NoReply } from '../../api/failure';
import { digest } from '../digest';
import { cellsOf } from './cells';
import { type Download, downloaded, type DownloadedRoute, useDownloads } from './downloads';
import { DiskFull } from './files/fileStore';
import { partsOf } from './parts';
import { removeDownloads } from './removal';
import { useRunning } from './running';

export type Setback = 'diskFull' | 'noSignal' | 'failed';

/** Why the last try at a line ended early, by its `lineKey`. */
export const useSetbacks = create<Partial<Record<string, Setback>>>(() => ({}));

function setbackOf(error: unknown): Setback {
  if (error instanceof DiskFull || (error instanceof Error && error.name === 'QuotaExceededError')) return 'diskFull';
  return error instanceof NoReply ? 'noSignal' : 'failed';
}

/** Goes on from the last part that was done. Gives the bytes of the whole. */
async function fetchParts(id: string, signal: AbortSignal, onShare: (share: number) => void): Promise<number> {
  const [route, plan] = await Promise.all([downloaded.routes.get(id), downloaded.plans.get(id)]);
  if (!route || !plan) throw new Error('The download has lost its plan');
  const parts = partsOf(id, route.directions, plan);
  let { partsDone, bytes } = (await downloaded.progress.get(id)) ?? { partsDone: 0, bytes: 0 };
  while (partsDone < parts.length) {
    onShare(partsDone / parts.length);
    bytes += await parts[partsDone++](signal);
    await downloaded.progress.put(id, { partsDone, bytes });
  }
  return bytes;
}

/** An earlier download of the same line stays in use until this one is whole. */
export async function resumeDownload({ id, lineKey }: Download): Promise<void> {
  if (useRunning.getState()[id]) return;
  const aborter = new AbortController();
  async function stop() {
    aborter.abort();
    await fetching.catch(() => undefined);
  }
  const showShare = (share: number) => useRunning.setState({ [id]: { share, stop } });
  useSetbacks.setState({ [lineKey]: undefined });
  showShare(0);
  const fetching = fetchParts(id, aborter.signal, showShare);

  const outcome = await fetching.catch(setbackOf);
  useRunning.setState({ [id]: undefined });
  if (aborter.signal.aborted) return;
  if (typeof outcome === 'number') {
    const finished = (download: Download) =>
      download.id === id ? { ...download, isWhole: true, bytes: outcome } : download;
    useDownloads.setState(({ all }) => ({ all: all.map(finished) }));
    return removeDownloads((other) => other.lineKey === lineKey && other.id !== id);
  }
  useSetbacks.setState({ [lineKey]: outcome });
  // Half a download is no use, and its room is needed to record drives.
  if (outcome === 'diskFull') await removeDownloads((download) => download.id === id);
}

export async function startDownload(route: DownloadedRoute, plan: DownloadPlan): Promise<void> {
  const { polyline, lengthKm } = route.directions;
  const download: Download = {
    id: randomUUID(),
    lineKey: digest(polyline),
    name: route.name,
    lengthKm,
    cells: cellsOf(polyline),
    ownerId: useAccount.getState().profile?.id ?? null,
    startedAtMs: Date.now(),
    bytes: plan.bytes,
    isWhole: false,
  };
  try {
    await downloaded.plans.put(download.id, plan);
    await downloaded.routes.put(download.id, route);
  } catch (error) {
    useSetbacks.setState({ [download.lineKey]: setbackOf(error) });
    return downloaded.plans.remove(download.id);
  }
  useDownloads.setState(({ all }) => ({ all: [download, ...all] }));
  await resumeDownload(download);
}

/** Takes up what a lost signal or a closed app broke off. */
export function resumeOnReconnect(): void {
  function resumeAll() {
    if (!isOnline()) return;
    for (const download of useDownloads.getState().all) if (!download.isWhole) void resumeDownload(download);
  }
  onlineManager.subscribe(resumeAll);
  resumeAll();
}
