import { KM_PER_MILE } from '@scenic/core/units';
import type { Tags } from '../../osm/types';
import type { Direction } from './access';

const MAX_LIMIT_KMH = 200;
const ZONE_KEYS = ['maxspeed:type', 'zone:maxspeed', 'source:maxspeed', 'zone:traffic'];

/** Only zones whose law gives cars one figure everywhere. French country roads and Spanish towns do not. */
const ZONES: [limit: string, zones: string][] = [
  ['20', 'BE:living_street CH:living_street FR:living_street PT:living_street ES:living_street'],
  ['30', 'DE:bicycle_road AT:bicycle_road BE-BRU:urban'],
  ['50', 'AT:urban BE-VLG:urban BE-WAL:urban CH:urban CZ:urban DE:urban DK:urban FR:urban IT:urban LI:urban'],
  ['50', 'LU:urban NL:urban NO:urban PL:urban PT:urban SE:urban SI:urban'],
  ['70', 'BE-VLG:rural SE:rural'],
  ['80', 'CH:rural DK:rural LI:rural NL:rural NO:rural'],
  ['90', 'BE-WAL:rural CZ:rural ES:rural IT:rural LU:rural PL:rural PT:rural SI:rural'],
  ['100', 'AT:rural AT:trunk CH:trunk DE:rural PT:trunk'],
  ['110', 'IT:trunk'],
  ['120', 'BE:motorway CH:motorway ES:motorway PT:motorway'],
  ['130', 'AT:motorway CZ:motorway DK:motorway FR:motorway IT:motorway LU:motorway SI:motorway'],
  ['60 mph', 'GB:nsl_single UK:nsl_single'],
  ['70 mph', 'GB:nsl_dual UK:nsl_dual GB:motorway UK:motorway'],
];
const LIMIT_BY_ZONE = new Map(ZONES.flatMap(([limit, zones]) => zones.split(' ').map((zone) => [zone, limit])));

function parseLimitKmh(text: string): number {
  const posted = LIMIT_BY_ZONE.get(text) ?? text;
  const zone = /^([A-Z]{2}):(?:zone:?)?(\d+)$/.exec(posted);
  const [, figure, unit] = zone
    ? ['', zone[2], /GB|UK/.test(zone[1]) ? 'mph' : '']
    : (/^(\d+(?:\.\d+)?) ?(mph|km\/?h|kph)?$/i.exec(posted) ?? []);
  const kmh = Math.round(Number(figure) * (unit?.toLowerCase() === 'mph' ? KM_PER_MILE : 1));
  return kmh <= MAX_LIMIT_KMH ? kmh : 0;
}

/** The limit that the map states, as a figure or as a legal zone; 0 for none, variable, several or unknown. */
export function speedLimitKmh(tags: Tags, direction: Direction): number {
  const stated = tags[`maxspeed:${direction}`] ?? tags.maxspeed;
  if (stated !== undefined) return parseLimitKmh(stated.trim());
  return ZONE_KEYS.reduce((kmh, key) => kmh || (tags[key] ? parseLimitKmh(tags[key]) : 0), 0);
}
