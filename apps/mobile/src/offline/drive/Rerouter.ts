import { Refusal } from '@scenic/core/api/errors';
import type { Reroute, RerouteRequest } from '@scenic/core/routing/requests';
import type { Corridor } from '@scenic/router/corridor';
import { api } from '../../api/client';
import { isOnline } from '../../api/connection';
import { NoReply } from '../../api/failure';
import { openRoads, runInTurns } from './downloadedRoads';

/** A weak signal is not worth a longer wait when the phone can answer. */
const SERVER_PATIENCE_MS = 2500;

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
