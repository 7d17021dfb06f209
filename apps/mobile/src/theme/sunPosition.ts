import { type LatLng, LatLngSchema } from '@scenic/core/geo/latLng';
import * as v from 'valibot';
import { createKeptStore } from '../storage/keptStore';

export const useSunPosition = createKeptStore<{ position: LatLng | null }>({
  name: 'sunPosition',
  version: 1,
  schema: v.object({ position: v.nullable(LatLngSchema) }),
  initial: { position: null },
});

/** A hundredth of a degree moves the sunset by seconds, and spares a write for each fix. */
const coarse = (degrees: number) => Math.round(degrees * 100) / 100;

/** Tells the automatic theme where the driver is. Cheap enough to call with every fix. */
export function rememberPosition(at: LatLng): void {
  const position = { lat: coarse(at.lat), lng: coarse(at.lng) };
  const last = useSunPosition.getState().position;
  if (last?.lat !== position.lat || last.lng !== position.lng) useSunPosition.setState({ position });
}
