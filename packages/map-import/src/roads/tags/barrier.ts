import type { Vehicle } from '@scenic/core/routing/options';
import { Access, type TimedAccess } from '@scenic/router';
import type { Tags } from '../../osm/types';
import { accessRules } from './access';

/** Any other kind is taken to be solid. */
const PASSABLE = new Set(
  `gate lift_gate swing_gate sliding_gate sliding_beam bump_gate hampshire_gate toll_booth border_control checkpoint
  cattle_grid entrance sally_port arch archway height_restrictor chicane kerb no`.split(/\s+/),
);

/** Who may pass a node. Undefined if it is no barrier. */
export function barrierRules(tags: Tags, vehicle: Vehicle): TimedAccess[] | undefined {
  if (!tags.barrier) return undefined;
  if (!PASSABLE.has(tags.barrier)) return accessRules(tags, { vehicle, usual: Access.closed, needsVehicleTag: true });
  const rules = accessRules(tags, { vehicle, usual: Access.open });
  const isLocked = tags.locked === 'yes' && rules.length === 1 && rules[0].access < Access.private;
  return isLocked ? [{ access: Access.private }] : rules;
}

const DELAY_S = new Map([
  ['gate', 20],
  ['swing_gate', 20],
  ['lift_gate', 15],
  ['toll_booth', 15],
  ['border_control', 20],
]);

export const barrierDelayS = ({ barrier = '' }: Tags): number => DELAY_S.get(barrier) ?? 0;
