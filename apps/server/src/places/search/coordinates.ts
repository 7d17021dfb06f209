import { type LatLng, LatLngSchema } from '@scenic/core/geo/latLng';
import type { Language } from '@scenic/core/profile/settings';
import * as v from 'valibot';

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
/** In links, the marked place comes before the centre of the view. */
const LINKS = [
  String.raw`!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`(?:[?&](?:q|ll|query|destination|coordinate)=|^geo:(?!0,0)|@)${DECIMAL}(?:,|%2C)\+?${DECIMAL}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`([+-]?)(${NUMBER})(?:[° ] ?(${NUMBER})(?:[' ] ?(${NUMBER}))?)??[°'"]?`;
const SIDE = '([NSEWO])';
const BETWEEN = ' ?[,;/ ] ?';
const PAIRS = {
  sideFirst: new RegExp(`^${SIDE} ?${ANGLE}(?:${BETWEEN})?${SIDE} ?${ANGLE}$`),
  sideLast: new RegExp(`^${ANGLE} ?${SIDE}(?:${BETWEEN})?${ANGLE} ?${SIDE}$`),
  signed: new RegExp(`^${ANGLE}${BETWEEN}${ANGLE}$`),
};

/** `O` is Ost and oost, but ouest, oeste and ovest. */
const SIDE_OF_O: Partial<Record<Language, string>> = { de: 'E', nl: 'E', fr: 'W', es: 'W', it: 'W', pt: 'W' };

function tidy(text: string): string {
  const plain = text
    .replace(/[º˚]/g, '°')
    .replace(/[″”“]|['′’]{2}/g, '"')
    .replace(/[′’´]/g, "'")
    .replace(/[−–]/g, '-')
    .toUpperCase()
    .replace(/[()[\]]|\b(LAT|LNG|LONG?)[A-Z]*[:=]?/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  // `42,5 1,5` and `42,5,1,5` have decimal commas; `42,1` and `42.5,1.5` do not.
  return plain.includes('.') || /^-?\d+,-?\d+$/.test(plain) ? plain : plain.replace(/(\d+),(\d+)/g, '$1.$2');
}

function degreesOf([sign, degrees, minutes = '0', seconds = '0']: (string | undefined)[], side?: string): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60 || (degrees?.includes('.') && minutes !== '0')) return NaN;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || side === 'S' || side === 'W' ? -size : size;
}

function readPair(text: string, language?: Language): LatLng | undefined {
  const signed = /[.,°]/.test(text) ? PAIRS.signed.exec(text) : null;
  if (signed) return { lat: degreesOf(signed.slice(1, 5)), lng: degreesOf(signed.slice(5)) };
  const parts = (PAIRS.sideFirst.exec(text) ?? PAIRS.sideLast.exec(text))?.slice(1);
  if (!parts) return undefined;
  const angles = [parts.slice(0, 5), parts.slice(5)].map((half) => {
    const [letter] = half.splice(/^[A-Z]/.test(text) ? 0 : 4, 1);
    const side = letter === 'O' ? language && SIDE_OF_O[language] : letter;
    return { side, degrees: degreesOf(half, side) };
  });
  const on = (...sides: string[]) => angles.find(({ side }) => sides.includes(side ?? ''))?.degrees ?? NaN;
  return { lat: on('N', 'S'), lng: on('E', 'W') };
}

/** Decimal degrees, degrees with minutes and seconds, a `geo:` address, or a link to a web map. Latitude comes first. */
export function parseCoordinates(text: string, language?: Language): LatLng | undefined {
  const link = LINKS.map((pattern) => pattern.exec(text.trim())).find(Boolean);
  const position = link ? { lat: Number(link[1]), lng: Number(link[2]) } : readPair(tidy(text), language);
  return v.is(LatLngSchema, position) ? position : undefined;
}
