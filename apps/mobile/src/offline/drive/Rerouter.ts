import { Refusal } from '@scenic/core/api/errors';
import type { Reroute, RerouteRequest } from '@scenic/core/routing/requests';
import type { Corridor } from '@scenic/router/corridor';
import { AppState } from 'react-native';
import { api } from '../../api/client';
import { isOnline } from '../../api/connection';
import { NoReply } from '../../api/failure';
import { downloadCovering, roadsFileOf } from '../download/downloads';
import { files } from '../download/files/files';

/** A weak signal is not worth a longer wait when the phone can answer. */
const SERVER_PATIENCE_MS = 2500;
/** Half a frame. */
const TURN_MS = 8;

async function openRoads(plannedPolyline: string): Promise<Corridor | undefined> {
  // Roads that are missing would lose their instructions in a reroute, so the whole line must be covered.
  const download = downloadCovering(plannedPolyline, 1);
  const file = download && (await files.read(roadsFileOf(download.id)));
  return file && (await import('@scenic/router/corridor')).openCorridor(file);
}

/** Lets the screen draw between slices. In the background there is none, and timers may not fire. */
async function runInTurns<Result>(work: Generator<void, Result, void>): Promise<Result> {
  for (let turnEndsMs = performance.now() + TURN_MS; ;) {
    const slice = work.next();
    if (slice.done) return slice.value;
    if (performance.now() < turnEndsMs || AppState.currentState !== 'active') continue;
    await new Promise((resolve) => setTimeout(resolve));
    turnEndsMs = performance.now() + TURN_MS;
  }
}

/** Reroutes one drive: by the server, which knows every road, and else on the roads that were downloaded. */
export class Rerouter {
  private readonly roads: Promise<Corridor | undefined>;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(plannedPolyline: string) {
    // Roads in the format of another release count as none.
    this.roads = openRoads(plannedPolyline).catch(() => undefined);
  }

  async worksOffline(): Promise<boolean> {
    return (await this.roads) !== undefined;
  }

  async reroute(request: RerouteRequest): Promise<Reroute> {
    const roads = await this.roads;
    if (!roads) return api.routing.reroute(request);
    if (!isOnline()) {
      // No way within the corridor does not mean that there is none.
      return this.onDevice(roads, request).catch(() => Promise.reject(new NoReply('offline')));
    }

    const fromServer = api.routing.reroute(request);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tooSlow = new Promise<never>((_, reject) => (timer = setTimeout(reject, SERVER_PATIENCE_MS)));
    try {
      return await Promise.race([fromServer, tooSlow]);
    } catch (error) {
      if (error instanceof Refusal && error.code === 'NO_ROUTE') throw error;
      return await this.onDevice(roads, request).catch(() => fromServer);
    } finally {
      clearTimeout(timer);
    }
  }

  private onDevice(roads: Corridor, request: RerouteRequest): Promise<Reroute> {
    const turn = this.lastTurn.then(() => runInTurns(roads.reroute(request)));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
