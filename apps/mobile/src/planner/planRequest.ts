import type { Settings } from '@scenic/core/profile/settings';
import type { RoutingOptions } from '@scenic/core/routing/options';
import type { DirectionsRequest, LoopsRequest } from '@scenic/core/routing/requests';
import { routingOptionsOf } from '../route/routingOptions';
import type { Plan } from './plan';

export type PlanRequest =
  { mode: 'trip'; fastest: DirectionsRequest; scenic: DirectionsRequest } | { mode: 'loop'; loops: LoopsRequest };

/** A date that has passed while the plan was kept means now. */
export const departureOf = ({ departAt }: Pick<Plan, 'departAt'>, nowMs = Date.now()): string | undefined =>
  departAt !== null && new Date(departAt).getTime() > nowMs ? departAt : undefined;

export const planOptions = (plan: Plan, settings: Settings): RoutingOptions => ({
  ...routingOptionsOf(settings),
  avoid: plan.avoid,
  departAt: departureOf(plan),
});

/** Null until the plan has the points that it needs. */
export function requestFor(plan: Plan, settings: Settings): PlanRequest | null {
  const { mode, start, via, end } = plan;
  const options = planOptions(plan, settings);
  if (!start) return null;
  if (mode === 'loop') {
    const size = plan.loopBy === 'length' ? { lengthKm: plan.loopLengthKm } : { durationMin: plan.loopDurationMin };
    return {
      mode,
      loops: { ...options, ...size, start, headingDeg: plan.loopHeadingDeg ?? undefined, seed: plan.loopSeed },
    };
  }
  if (!end) return null;
  const waypoints = [start, ...via, end];
  return {
    mode,
    fastest: { ...options, waypoints, style: 'fastest' },
    scenic: { ...options, waypoints, style: 'scenic', extraTimePct: plan.extraTimePct },
  };
}
