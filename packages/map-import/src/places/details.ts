import { LANGUAGES } from '@scenic/core/profile/settings';
import type { Tags } from '../osm/types';
import type { Details, OtherNames } from './rows';

const MAX_TEXT_CHARS = 255;
/** A capital has a name in two hundred languages. Those in other scripts would only slow the search. */
const MAX_OTHER_NAMES = 16;
const OTHER_NAME = /^(name:[a-z]{2,3}|(alt|short|official|loc|int|reg|old)_name(:[a-z]{2,3})?|name:(left|right))$/;
const IS_LATIN = /^[^\p{L}]*\p{Script=Latin}/u;

/** One line that PostgreSQL can store. */
export const cleanText = (text = ''): string =>
  text
    .slice(0, MAX_TEXT_CHARS)
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
    .trim();

export function otherNamesOf(tags: Tags): OtherNames | undefined {
  const names: OtherNames = {};
  const seen = new Set([cleanText(tags.name), '']);
  for (const language of LANGUAGES) {
    const name = cleanText(tags[`name:${language}`]);
    if (name && name !== tags.name) seen.add((names[language] = name));
  }
  // A bilingual sign, "Bolzano - Bozen", is two names.
  const halves = tags.name?.split(/ [-/] /) ?? [];
  const tagged = Object.keys(tags).flatMap((key) => (OTHER_NAME.test(key) ? tags[key]!.split(';') : []));
  for (const name of [...halves, ...tagged].map(cleanText)) {
    if (seen.has(name) || seen.size > MAX_OTHER_NAMES || !IS_LATIN.test(name)) continue;
    names[`_${seen.size}`] = name;
    seen.add(name);
  }
  return Object.keys(names).length > 0 ? names : undefined;
}

/** The first number, as digits and spaces. The `(0)` of `+44 (0)1572` must not be dialled. */
export function cleanPhone(text = ''): string | undefined {
  const first = /\+?\d[\d\s().\-/]*/.exec(text.replace(/\s\/\s(?=[+0].{8})/, ';'))?.[0] ?? '';
  const phone = first
    .replace(/^00/, '+')
    .replace(/^(\+.*)\(0\)/, '$1 ')
    .replace(/[^\d+]+/g, ' ')
    .trim();
  const digits = phone.replace(/\D/g, '').length;
  return digits >= 5 && digits <= 15 ? phone : undefined;
}

/** The first address, if it is a web address. People leave the scheme out. */
export function cleanWebsite(text = ''): string | undefined {
  const [first] = text.trim().split(/[;\s]/);
  const address = /^[a-z][a-z+]*:/i.test(first) ? first : `http://${first}`;
  if (!URL.canParse(address)) return undefined;
  const { protocol, hostname, username, href } = new URL(address);
  return /^https?:$/.test(protocol) && /\.[a-z]/.test(hostname) && !username ? href : undefined;
}

export const detailsOf = (tags: Tags): Details => ({
  phone: cleanPhone(tags.phone ?? tags['contact:phone'] ?? tags['contact:mobile']),
  website: cleanWebsite(tags.website ?? tags['contact:website'] ?? tags.url),
  openingHours: cleanText(tags.opening_hours) || undefined,
});
