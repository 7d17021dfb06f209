import { randomInt, randomUUID } from 'node:crypto';
import { Refusal } from '@scenic/core/api/errors';
import type { LatLng } from '@scenic/core/geo/latLng';
import type { Directions } from '@scenic/core/routing/directions';
import { type KeptEnds, newZone, privatePlaces, trimOutsideZones, zoneCovers } from '@scenic/core/sharing/trim';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';
import { readRoute } from '../routes/queries';
import { requireSaved, userRoute } from './savedRoutes';

const secretRandom = (): number => randomInt(2 ** 32) / 2 ** 32;

async function zonesAround(db: Db, ownerId: string, places: LatLng[]): Promise<LatLng[]> {
  const known = await db
    .selectFrom('privacyZones')
    .select(['lat', 'lng'])
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .execute();
  const zones = new Set<LatLng>();
  for (const place of places) {
    let zone = known.find((centre) => zoneCovers(centre, place));
    if (!zone) {
      zone = newZone(place, secretRandom);
      known.push(zone);
      await db
        .insertInto('privacyZones')
        .values({ ownerId, ...zone })
        .execute();
    }
    zones.add(zone);
  }
  return [...zones];
}

/** What others may get of a driver's line. Call it inside `asUser`, so that one place never gets two zones. */
export async function trimForOthers(
  db: Db,
  ownerId: string,
  directions: Directions,
  kept: KeptEnds,
): Promise<Directions> {
  const trimmed = trimOutsideZones(directions, await zonesAround(db, ownerId, privatePlaces(directions, kept)));
  if (!trimmed) throw new Refusal('TOO_SHORT', 'Too little of this route is left once its ends are hidden');
  return trimmed;
}

async function trimSaved(db: Db, ownerId: string, id: string, kept: KeptEnds) {
  const { publicId } = await requireSaved(db, ownerId, id);
  const { directions } = await readRoute(db, id, ownerId);
  return { publicId, trimmed: await trimForOthers(db, ownerId, directions!, kept) };
}

export function previewShared(db: Db, ownerId: string, id: string, kept: KeptEnds): Promise<Directions> {
  return asUser(db, ownerId, async (transaction) => (await trimSaved(transaction, ownerId, id, kept)).trimmed);
}

/** Publishing again changes the copy and keeps its link. */
export function publish(db: Db, ownerId: string, id: string, name: string, kept: KeptEnds): Promise<string> {
  return asUser(db, ownerId, async (transaction) => {
    const { publicId, trimmed } = await trimSaved(transaction, ownerId, id, kept);
    const copy = { ...userRoute(ownerId, publicId ?? randomUUID(), name, trimmed), visibility: 'public' as const };
    await transaction
      .insertInto('routes')
      .values(copy)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(copy))
      .execute();
    await transaction.updateTable('savedRoutes').set({ publicId: copy.id }).where('routeId', '=', id).execute();
    return copy.id;
  });
}

export function unpublish(db: Db, ownerId: string, id: string): Promise<void> {
  return asUser(db, ownerId, async (transaction) => {
    const { publicId } = await requireSaved(transaction, ownerId, id);
    if (publicId) await transaction.deleteFrom('routes').where('id', '=', publicId).execute();
  });
}
