import type { Vehicle } from '@scenic/core/routing/options';
import { Access, type TimedAccess } from '@scenic/router';
import type { Tags } from '../../osm/types';
import { type Direction, VEHICLE_KEYS } from './access';
import { type Conditional, parseConditional } from './conditional';

/** A reversible road runs one way at a time, and is of no use unless its times are given. */
const BLOCKS: Record<Direction, RegExp> = {
  forward: /^(-1|reverse|reversible)$/,
  backward: /^(yes|1|true|reversible)$/,
};

const isImplied = ({ junction, highway }: Tags): boolean =>
  junction === 'roundabout' || junction === 'circular' || highway === 'motorway';

/** The times at which a direction is the wrong way, as rules that close it. */
export function onewayRules(tags: Tags, vehicle: Vehicle, direction: Direction): TimedAccess[] {
  let values: Conditional[] = [{ value: isImplied(tags) ? 'yes' : 'no' }];
  for (const key of ['oneway', ...VEHICLE_KEYS[vehicle].map((name) => `oneway:${name}`)]) {
    const value = tags[key];
    if (value) values = [{ value }];
    values.push(...parseConditional(tags[`${key}:conditional`]));
  }
  const blocks = ({ value }: Conditional) => BLOCKS[direction].test(value);
  return values.flatMap((entry, index) => {
    if (!blocks(entry)) return [];
    const lifted = values.slice(index + 1).flatMap((later) => (blocks(later) ? [] : (later.during ?? [])));
    const except = [...(entry.except ?? []), ...lifted];
    return [{ access: Access.closed, during: entry.during, except: except.length > 0 ? except : undefined }];
  });
}
