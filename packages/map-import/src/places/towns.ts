import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import type { PlaceKind, SettlementKind } from '@scenic/core/places/place';
import { type Disc, indexDiscs } from './discs';
import type { PlaceRow } from './rows';

/** How far from its centre a place is still said to be in, or at, a settlement. */
const REACH_M: Record<SettlementKind, number> = {
  city: 14_000,
  town: 7000,
  village: 4500,
  district: 1500,
  hamlet: 1000,
};
const MAX_WHEREABOUTS = 4;

export const isSettlement = (kind: PlaceKind): kind is SettlementKind => kind in REACH_M;

export type Settlement = Pick<PlaceRow, 'name' | 'otherNames' | 'lat' | 'lng'> & { kind: SettlementKind };
export type Whereabouts = Pick<PlaceRow, 'town' | 'whereabouts'>;
export type Locate = (place: LatLng & { kind?: PlaceKind }, statedTown?: string) => Whereabouts;

const namesOf = ({ name, otherNames = {} }: Settlement) => [name, ...(Object.values(otherNames) as string[])];
const givesItsName = ({ kind }: Settlement) => kind !== 'district' && kind !== 'hamlet';

/**
 * Tells where a position is from the settlements' centres. Boundaries would be more exact, but their levels mean
 * something else in each country, and an extract cuts them.
 */
export function createLocator(settlements: readonly Settlement[]): Locate {
  const reaching = indexDiscs<Settlement & Disc>(settlements.map((town) => ({ ...town, radiusM: REACH_M[town.kind] })));
  return (position, statedTown) => {
    // A village is near a town, and never the other way round.
    const ownReachM = position.kind && isSettlement(position.kind) ? REACH_M[position.kind] : 0;
    const around = reaching(position)
      .filter(({ radiusM }) => radiusM > ownReachM)
      .map((town) => ({ town, remoteness: distanceM(position, town) / town.radiusM }))
      .filter(({ remoteness }) => remoteness < 1)
      .sort((a, b) => a.remoteness - b.remoteness)
      .map(({ town }) => town);
    const home = around.find(givesItsName) ?? around.at(0);
    const likely = around.filter((town, i) => i < MAX_WHEREABOUTS || town === home || town.kind === 'city');
    const whereabouts = new Set([...(statedTown ? [statedTown] : []), ...likely.flatMap(namesOf)]);
    const stated = around.find(({ name }) => name.toLowerCase() === statedTown?.toLowerCase())?.name ?? statedTown;
    return { town: stated || home?.name, whereabouts: [...whereabouts] };
  };
}
