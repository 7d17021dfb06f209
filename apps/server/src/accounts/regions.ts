import { Refusal } from '@scenic/core/api/errors';
import { COUNTRY_CODES } from '@scenic/core/geo/countries';
import { iso31662 } from 'iso-3166/2.js';

/** ISO lists these beside the counties: groupings of nations, not places to live in. */
const GROUPINGS = new Set(['GB-EAW', 'GB-GBN', 'GB-UKM']);

export function regionsOf(country: string): { code: string; name: string }[] {
  return iso31662
    .filter(({ code, parent }) => parent === country && !GROUPINGS.has(code))
    .map(({ code, name }) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function checkHome(country: string | null, region: string | null): void {
  if (country && !COUNTRY_CODES.includes(country)) {
    throw new Refusal('BAD_REQUEST', `country: ${country} is not an ISO 3166-1 code`, { field: 'country' });
  }
  if (region && !(region.startsWith(`${country}-`) && iso31662.some(({ code }) => code === region))) {
    throw new Refusal('BAD_REQUEST', `region: ${region} is not a region of ${country}`, { field: 'region' });
  }
}
