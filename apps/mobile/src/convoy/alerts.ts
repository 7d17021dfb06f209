import type { RegroupPoint } from '@scenic/core/convoy/contract';
import { newTroubles, type PlacedCar } from '@scenic/core/convoy/convoy';
import type { TFunction } from 'i18next';

/** More names than this would talk over the next turn. The panel shows them all. */
const MOST_NAMED = 2;
const REGROUP_WARNING_M = 600;

export interface ConvoyView {
  cars: readonly PlacedCar[];
  me: PlacedCar | undefined;
  regroup: RegroupPoint | null;
}

/** Negative once it is passed. */
export const metresToRegroup = ({ me, regroup }: ConvoyView): number | null =>
  regroup && typeof me?.alongM === 'number' ? regroup.alongM - me.alongM : null;

function regroupAlert(before: ConvoyView | undefined, now: ConvoyView) {
  if (!now.regroup) return before?.regroup ? 'lifted' : undefined;
  const aheadM = metresToRegroup(now) ?? Infinity;
  const isNear = aheadM > 0 && aheadM <= REGROUP_WARNING_M;
  if (before?.regroup?.alongM !== now.regroup.alongM) return isNear ? 'near' : 'set';
  return isNear && (metresToRegroup(before) ?? Infinity) > REGROUP_WARNING_M ? 'near' : undefined;
}

/** What to say aloud as one view of the convoy follows another. */
export function convoyAlerts(before: ConvoyView | undefined, now: ConvoyView, t: TFunction): string[] {
  const regroup = regroupAlert(before, now);
  const troubled = newTroubles(before?.cars ?? [], now.cars).filter((car) => car !== now.me);
  return [
    ...(regroup ? [t(`convoy.say.${regroup}`)] : []),
    ...troubled.slice(0, MOST_NAMED).map(({ trouble, displayName: name }) => t(`convoy.say.${trouble!}`, { name })),
  ];
}
