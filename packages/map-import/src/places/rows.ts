import type { LatLng } from '@scenic/core/geo/latLng';
import type { MapPerk, PlaceKind, Venue } from '@scenic/core/places/place';
import type { Language } from '@scenic/core/profile/settings';

/** Raise it when the rows, or the terms that the server indexes them by, change, so that stored maps are imported again. */
export const PLACES_FORMAT_VERSION = 2;

/** Files of JSON lines in a build's folder. */
export const PLACES_FILE = 'places.ndjson';
export const VENUES_FILE = 'venues.ndjson';

export interface Details {
  readonly phone?: string;
  readonly website?: string;
  readonly openingHours?: string;
}

/** Other names by language; the keys of nicknames, and of names in languages that we lack, start with `_`. */
export type OtherNames = Partial<Record<Language | `_${number}`, string>>;

export type House = readonly [number: string, lat: number, lng: number];

export interface PlaceRow extends LatLng, Details {
  readonly placeId: string;
  readonly kind: PlaceKind;
  /** Empty for a car park, say. */
  readonly name: string;
  readonly otherNames?: OtherNames;
  /** 0 to 100: how likely it is that someone means this place and not another of its name. */
  readonly importance: number;
  readonly town?: string;
  /** Every town name and postcode that someone might type after the name. */
  readonly whereabouts: readonly string[];
  /** A street carries its house numbers, which spares a country tens of millions of rows. */
  readonly houses?: readonly House[];
}

export interface VenueRow extends LatLng, Details, Pick<Venue, 'id' | 'name' | 'kind'> {
  readonly country?: string;
  readonly town?: string;
  readonly parkingCapacity?: number;
  readonly perks: readonly MapPerk[];
  /** 0 to 1: how good the best road nearby is. */
  readonly roadScore: number;
}
