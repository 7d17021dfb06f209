import type { LatLng } from '@scenic/core/geo/latLng';

export interface NamedPoint extends LatLng {
  name: string;
}

/** Ranking by distance needs no more than the nearest kilometre, so no more leaves the phone. */
export const roughly = ({ lat, lng }: LatLng): LatLng => ({ lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) });
