import type { LatLng } from '@scenic/core/geo/latLng';
import { M_PER_DEG_LAT, mPerDegLng } from '@scenic/core/geo/measure';
import Flatbush from 'flatbush';

export interface Disc extends LatLng {
  readonly radiusM: number;
}

const boxOf = ({ lat, lng }: LatLng, radiusM: number): [number, number, number, number] => {
  const [north, east] = [radiusM / M_PER_DEG_LAT, radiusM / mPerDegLng(lat)];
  return [lng - east, lat - north, lng + east, lat + north];
};

/** Finds the discs whose boxes come within `marginM` of a position. */
export function indexDiscs<Item extends Disc>(discs: readonly Item[]): (position: LatLng, marginM?: number) => Item[] {
  if (discs.length === 0) return () => [];
  const index = new Flatbush(discs.length);
  for (const disc of discs) index.add(...boxOf(disc, disc.radiusM));
  index.finish();
  return (position, marginM = 0) => index.search(...boxOf(position, marginM)).map((found) => discs[found]);
}
