import type { LatLng } from '@scenic/core/geo/latLng';
import { api } from '../api/client';
import { useSettings } from '../settings/settingsStore';

/** What to call a tapped point. A name is a nicety, so without one the point simply stays unnamed. */
export async function nameOfPoint({ lat, lng }: LatLng): Promise<string | undefined> {
  const found = await api.places.nameAt({ lat, lng, language: useSettings.getState().language }).catch(() => undefined);
  if (!found?.name) return undefined;
  return found.town && found.town !== found.name ? `${found.name}, ${found.town}` : found.name;
}
