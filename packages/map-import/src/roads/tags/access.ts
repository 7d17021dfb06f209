import type { Vehicle } from '@scenic/core/routing/options';
import { Access, type TimedAccess } from '@scenic/router';
import type { Tags } from '../../osm/types';
import { parseConditional } from './conditional';
import { parseTimes } from './periods';

export type Direction = 'forward' | 'backward';

/** From the general to the particular: a later key overrules an earlier one. */
export const VEHICLE_KEYS: Record<Vehicle, readonly string[]> = {
  car: ['vehicle', 'motor_vehicle', 'motorcar'],
  motorcycle: ['vehicle', 'motor_vehicle', 'motorcycle'],
};

const VALUES: [Access, string][] = [
  [Access.open, 'yes permissive designated public official toll discouraged'],
  [Access.destinationOnly, 'destination customers customer delivery visitors residential'],
  [Access.private, 'private permit residents employees members'],
  [Access.closed, 'no agricultural forestry emergency military psv bus taxi hgv restricted official_use'],
];
const ACCESS_BY_VALUE = new Map(VALUES.flatMap(([access, words]) => words.split(' ').map((word) => [word, access])));

/** A list such as `agricultural;destination` allows the most that any item does. */
function parseValue(text: string | undefined): Access | undefined {
  const known = text?.split(/[;,]/).flatMap((word) => ACCESS_BY_VALUE.get(word.trim().toLowerCase()) ?? []);
  return known?.length ? (Math.min(...known) as Access) : undefined;
}

export interface AccessQuestion {
  readonly vehicle: Vehicle;
  /** What holds where no tag speaks. */
  readonly usual: Access;
  readonly direction?: Direction;
  /** On a footpath or at a bollard, `access=yes` does not speak of motor vehicles. */
  readonly needsVehicleTag?: boolean;
}

/** The first rule always holds; the others overrule it at their times. */
export function accessRules(tags: Tags, { vehicle, usual, direction, needsVehicleTag }: AccessQuestion): TimedAccess[] {
  let rules: TimedAccess[] = [{ access: usual }];
  for (const key of ['access', ...VEHICLE_KEYS[vehicle]]) {
    const forms = direction ? [key, `${key}:${direction}`] : [key];
    if (key === 'access' && needsVehicleTag) continue;
    for (const form of forms) {
      const access = parseValue(tags[form]);
      if (access !== undefined) rules = [{ access }];
    }
    for (const { value, ...times } of forms.flatMap((form) => parseConditional(tags[`${form}:conditional`]))) {
      const access = parseValue(value);
      if (access !== undefined) rules.push({ access, ...times });
    }
  }
  const openSeasons = tags.seasonal && rules.length === 1 && parseTimes(tags.seasonal)?.during;
  return openSeasons ? [...rules, { access: Access.closed, except: openSeasons }] : rules;
}

/** The most that the rules ever allow. */
export const bestAccess = (rules: readonly TimedAccess[]): Access =>
  rules.reduce<Access>((best, { access, during, except }) => {
    const holdsAlways = !during && !except;
    return holdsAlways || access < best ? access : best;
  }, Access.closed);
