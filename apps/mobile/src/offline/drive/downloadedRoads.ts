import type { LineCheck, PlannedLine } from '@scenic/core/routing/requests';
import type { Corridor } from '@scenic/router/corridor';
import { AppState } from 'react-native';
import { downloadCovering, roadsFileOf } from '../download/downloads';
import { files } from '../download/files/files';

/** Half a frame. */
const TURN_MS = 8;

export async function openRoads(plannedPolyline: string): Promise<Corridor | undefined> {
  // Roads that are missing would lose their instructions in a reroute, so the whole line must be covered.
  const download = downloadCovering(plannedPolyline, 1);
  const file = download && (await files.read(roadsFileOf(download.id)));
  return file && (await import('@scenic/router/corridor')).openCorridor(file);
}

/** Lets the screen draw between slices. In the background there is none, and timers may not fire. */
export async function runInTurns<Result>(work: Generator<void, Result, void>): Promise<Result> {
  for (let turnEndsMs = performance.now() + TURN_MS; ;) {
    const slice = work.next();
    if (slice.done) return slice.value;
    if (performance.now() < turnEndsMs || AppState.currentState !== 'active') continue;
    await new Promise((resolve) => setTimeout(resolve));
    turnEndsMs = performance.now() + TURN_MS;
  }
}

/** The closures on a line, as they were known when it was downloaded. Undefined if it was not. */
export async function checkOnDevice(line: PlannedLine): Promise<LineCheck | undefined> {
  const roads = await openRoads(line.polyline);
  return roads && runInTurns(roads.check(line));
}
