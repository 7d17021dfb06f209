import type { Draft } from '../draft';
import { plannedSpeedMps } from '../route/route';
import { firstIndex, spanAt } from '../route/search';
import { MOVING_MPS } from '../rules';
import { arrive } from '../stops';
import { smoothedSpeedMps } from './motion';

const SILENT_AFTER_S = 2.5;
/** How long to carry on under open sky, or past a tunnel's mouth, where a fix should soon come. */
const COAST_S = { open: 10, perhapsTunnel: 180 };
const ACCELERATION_MPS2 = 1;
/** The estimate waits before a turn in the open: only a fix can tell that it was taken. */
const SHORT_OF_TURN_M = 15;
const PARKED_UNDERGROUND_S = 20;

/** Reckons the position through a tunnel, or any short silence of the receiver. */
export function estimatePosition(draft: Draft): void {
  const { state } = draft;
  const { route, alongM, motion } = state;
  const silentS = (state.nowMs - (motion.fix?.atMs ?? Infinity)) / 1000;
  const speedMps = smoothedSpeedMps(motion) ?? 0;
  const isFollowing = state.guesses.length > 0 && !state.deviation && state.strayFixes === 0 && !state.hasArrived;
  if (silentS < SILENT_AFTER_S || speedMps < MOVING_MPS || !isFollowing) return;

  const tunnel = route.tunnels && spanAt(route.tunnels, alongM, 50 + 3 * speedMps);
  const openFromM = tunnel?.toM ?? alongM;
  // A driver who entered slowly speeds up. If not, an early prompt does less harm than a late one.
  const gainMps = tunnel ? Math.max(0, plannedSpeedMps(route, tunnel) - speedMps) : 0;
  const gainingS = Math.min(silentS, gainMps / ACCELERATION_MPS2);
  const reckonedM =
    alongM + (speedMps + gainMps) * silentS - gainMps * gainingS + gainingS ** 2 * (ACCELERATION_MPS2 / 2);

  const turn = route.manoeuvres.at(firstIndex(route.manoeuvres, ({ atM }) => atM > openFromM));
  const limitM = Math.min(
    openFromM + speedMps * (route.tunnels ? COAST_S.open : COAST_S.perhapsTunnel),
    (turn?.atM ?? route.line.lengthM) - SHORT_OF_TURN_M,
  );
  state.estimatedM = Math.max(alongM, Math.min(reckonedM, limitM));

  const endsUnderground = tunnel && tunnel.toM > route.line.lengthM - SHORT_OF_TURN_M;
  if (endsUnderground && reckonedM > route.line.lengthM + speedMps * PARKED_UNDERGROUND_S) arrive(draft);
}
