import type { LatLng } from '@scenic/core/geo/latLng';

export interface NamedPoint extends LatLng {
  name: string;
}
