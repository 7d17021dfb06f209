import { type Convoy, REPORT_EVERY_MS } from '@scenic/core/convoy/contract';
import { arrangeConvoy } from '@scenic/core/convoy/convoy';
import type { Directions } from '@scenic/core/routing/directions';
import { useAccount } from '../account/accountStore';
import { api } from '../api/client';
import { failureOf } from '../api/failure';
import type { DriveSession } from '../drive/session/DriveSession';
import { i18n } from '../i18n/i18n';
import { lineOf } from '../map/routeShapes';
import { convoyAlerts } from './alerts';
import { useConvoy } from './convoyStore';
import { OwnPosition } from './ownPosition';

const OUT_OF_TOUCH_MS = 2.5 * REPORT_EVERY_MS;

/** Trades this car's position for the others' until the returned function is called. Guidance never waits for it. */
export function followConvoy(session: DriveSession, id: string): () => void {
  let route: { directions: Directions; own: OwnPosition } | undefined;
  let heard: { convoy: Convoy; atMs: number } | undefined;
  let askedAtMs = -Infinity;
  let exchanging = Promise.resolve();
  let isStopped = false;

  const ownPosition = () => route?.own.read(session.store.getState().nav, Date.now()) ?? null;

  async function ask(): Promise<Convoy> {
    // The position leaves the phone only once the server has said that it is wanted.
    if (heard?.convoy.isSharing) return api.convoy.report({ id, position: ownPosition() });
    const convoy = await api.convoy.get({ id });
    if (convoy.isLive && !route) {
      const directions = await api.groupDrives.line({ id });
      route = { directions, own: new OwnPosition(lineOf(directions)) };
    }
    return convoy.isSharing ? api.convoy.report({ id, position: ownPosition() }) : convoy;
  }

  function show(isFresh: boolean): void {
    const { profile } = useAccount.getState();
    if (!route || !profile || !heard?.convoy.isLive) return useConvoy.setState({ convoy: undefined });
    const before = useConvoy.getState().convoy;
    const { convoy } = heard;
    const sinceMs = Date.now() - heard.atMs;
    const others = convoy.cars.map((car) => ({ ...car, ageS: car.ageS + sinceMs / 1000 }));
    const position = ownPosition();
    const self = position
      ? [{ ...position, id: profile.id, displayName: profile.displayName, role: convoy.myRole, ageS: 0 }]
      : [];
    const scene = { cars: [...others, ...self], lengthM: lineOf(route.directions).lengthM, regroup: convoy.regroup };
    // Without a signal of its own, a phone cannot tell that another has gone quiet.
    const cars = arrangeConvoy(scene, before?.cars ?? []).map((car) =>
      isFresh ? car : { ...car, trouble: before?.cars.find((earlier) => earlier.id === car.id)?.trouble ?? null },
    );
    const now = {
      ...convoy,
      cars,
      me: cars.find((car) => car.id === profile.id),
      driveId: id,
      directions: route.directions,
      isOutOfTouch: sinceMs > OUT_OF_TOUCH_MS,
      refresh,
    };
    useConvoy.setState({ convoy: now });
    const alerts = convoyAlerts(before, now, i18n.t);
    if (alerts.length > 0) session.announce(alerts.join(' '));
  }

  async function exchange(): Promise<void> {
    if (isStopped) return;
    let isFresh = true;
    try {
      heard = { convoy: await ask(), atMs: Date.now() };
    } catch (error) {
      isFresh = false;
      if (failureOf(error) === 'NOT_FOUND') heard = undefined;
    }
    if (!isStopped) show(isFresh);
  }

  function refresh(): Promise<void> {
    askedAtMs = Infinity;
    const startedAtMs = Date.now();
    exchanging = exchanging.then(exchange).finally(() => (askedAtMs = startedAtMs));
    return exchanging;
  }

  // Driven by the engine's fixes and ticks, since a phone stops timers while its screen is off.
  const unsubscribe = session.store.subscribe(({ nav }, before) => {
    const isFirstFix = nav.motion.fix !== null && before.nav.motion.fix === null;
    if (isFirstFix || Date.now() - askedAtMs >= REPORT_EVERY_MS) void refresh();
  });
  void refresh();

  return () => {
    isStopped = true;
    unsubscribe();
    useConvoy.setState({ convoy: undefined });
    // If this fails, the others see the position age, and it goes when the drive ends.
    exchanging.then(async () => heard?.convoy.isSharing && api.convoy.report({ id, position: null })).catch(() => {});
  };
}
