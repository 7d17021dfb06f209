import type { Vehicle } from '@scenic/core/routing/options';
import { Access, type TimedAccess } from '@scenic/router';
import type { OsmRelation, Tags } from '../../osm/types';
import { VEHICLE_KEYS } from './access';
import { type Conditional, parseConditional } from './conditional';
import { parseTimes } from './periods';
import { type Permission, permissionOf } from './timetable';

/** `no` bans the way that it names; `only` bans every other. Members are OSM ids. */
export interface Restriction extends Permission {
  readonly kind: 'no' | 'only';
  readonly fromWays: readonly number[];
  readonly viaNode: number | undefined;
  readonly viaWays: readonly number[];
  readonly toWays: readonly number[];
}

const MAX_MEMBERS = 40;

/** The older way to give times: `day_on=Monday`, `day_off=Friday`, `hour_on=07:00`, `hour_off=09:00`. */
function olderTimes({ day_on, day_off = day_on, hour_on, hour_off }: Tags) {
  return parseTimes([day_on && `${day_on}-${day_off}`, hour_on && `${hour_on}-${hour_off}`].filter(Boolean).join(' '));
}

function banRules(tags: Tags, vehicle: Vehicle, kind: Restriction['kind']): TimedAccess[] {
  const names = VEHICLE_KEYS[vehicle];
  const isExempt = tags.except?.split(/[;,]/).some((name) => names.includes(name.trim()));
  const isForOthers = tags.type !== 'restriction' && !names.some((name) => tags.type === `restriction:${name}`);
  let values: Conditional[] = [];
  for (const key of isExempt || isForOthers ? [] : ['restriction', ...names.map((name) => `restriction:${name}`)]) {
    const value = tags[key];
    if (value) values = [{ value, ...olderTimes(tags) }];
    values.push(...parseConditional(tags[`${key}:conditional`]));
  }
  const bans = (value: string) => value.startsWith(`${kind}_`) && !value.endsWith('_on_red');
  return [
    { access: Access.open },
    ...values.map(({ value, ...times }) => ({ access: bans(value) ? Access.closed : Access.open, ...times })),
  ];
}

export function restrictionsOf({ tags, members }: OsmRelation): Restriction[] {
  if (!tags.type?.startsWith('restriction') || members.length > MAX_MEMBERS) return [];
  const refs = (role: string, type: string) =>
    members.filter((member) => member.role === role && member.type === type).map(({ ref }) => ref);
  const [fromWays, viaWays, toWays] = ['from', 'via', 'to'].map((role) => refs(role, 'way'));
  const viaNode = viaWays.length > 0 ? undefined : refs('via', 'node').at(0);
  return (['no', 'only'] as const)
    .map((kind) => ({ kind, fromWays, viaNode, viaWays, toWays, ...permissionOf((v) => banRules(tags, v, kind)) }))
    .filter(({ atBest, timetable }) => atBest !== 0 || timetable);
}
