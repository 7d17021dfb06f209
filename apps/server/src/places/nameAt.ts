import type { LatLng } from '@scenic/core/geo/latLng';
import type { Language } from '@scenic/core/profile/settings';
import type { Db } from '../db/schema';
import { selectNearestNamed } from './queries';
import { localName } from './search/rank';

/** How near a tap must be to mean the place and not the road. */
const TAP_M = { pass: 250, viewpoint: 80, fuel: 40, charger: 25, parking: 40, cafe: 20, restaurant: 20, pub: 20 };
const TOWN_M = 6000;

export async function nameAt(
  db: Db,
  buildId: number,
  { language, ...position }: LatLng & { language?: Language },
  roadName: string | null,
): Promise<{ name: string | null; town: string | null }> {
  type Tappable = keyof typeof TAP_M;
  const places = await selectNearestNamed(
    db,
    buildId,
    { ...position, radiusM: TAP_M.pass },
    Object.keys(TAP_M) as Tappable[],
  );
  const place = places.find(({ kind, distanceM }) => distanceM <= TAP_M[kind as Tappable]);
  const [settlement] = await selectNearestNamed(db, buildId, { ...position, radiusM: TOWN_M }, [
    'city',
    'town',
    'village',
    'hamlet',
  ]);
  const town = settlement ? localName(settlement, language) : null;
  return { name: place ? localName(place, language) : (roadName ?? town), town };
}
