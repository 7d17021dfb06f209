import { MAP_PERKS, type Venue } from '@scenic/core/places/place';
import type { TFunction } from 'i18next';
import type { Glyph } from '../ui/Icon';
import { KIND_ICONS } from '../places/kinds';

export const venueIcon = (kind: Venue['kind']): Glyph => KIND_ICONS[kind === 'pub' ? 'pub' : 'cafe'];

/** A curator's own words are shown as they are. */
export function perkText(perk: string, t: TFunction): string {
  const known = MAP_PERKS.find((mapPerk) => mapPerk === perk);
  return known ? t(`pitstops.perk.${known}`) : perk;
}
