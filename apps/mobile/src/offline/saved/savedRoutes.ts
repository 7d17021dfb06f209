import { type RouteDetail, RouteDetailSchema, RouteSummarySchema } from '@scenic/core/routes/route';
import { QueryObserver, useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { useAccount } from '../../account/accountStore';
import { api, queries } from '../../api/client';
import { queryClient } from '../../api/connection';
import { createKeptStore } from '../../storage/keptStore';
import { defineTable } from '../../storage/table';

const SavedRouteSchema = v.object({ ...RouteSummarySchema.entries, isPublic: v.boolean() });
export type SavedRoute = v.InferOutput<typeof SavedRouteSchema>;

const details = defineTable({ name: 'savedRoutes', version: 1, schema: RouteDetailSchema });

/** The saved routes that are whole on this device, newest first. They outlast their owner's session. */
export const useSavedRoutes = createKeptStore({
  name: 'savedRouteList',
  version: 1,
  schema: v.object({ ownerId: v.nullable(v.string()), routes: v.array(SavedRouteSchema) }),
  initial: { ownerId: null, routes: [] },
});

const signedInId = () => useAccount.getState().profile?.id ?? null;

async function listOnServer(): Promise<SavedRoute[]> {
  const routes: SavedRoute[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.library.list({ cursor });
    routes.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return routes;
}

/** A saved line is frozen, so a route is fetched again only for a new name. */
async function mirror(ownerId: string, listed: SavedRoute[]): Promise<void> {
  const isStillOwner = () => useSavedRoutes.getState().ownerId === ownerId;
  if (!isStillOwner()) return;
  const keptNames = new Map(useSavedRoutes.getState().routes.map(({ id, name }) => [id, name]));
  const listedIds = new Set(listed.map(({ id }) => id));
  try {
    for (const id of keptNames.keys()) if (!listedIds.has(id)) await details.remove(id);
    for (const { id, name } of listed) {
      if (keptNames.get(id) === name) continue;
      const route = await api.routes.get({ id });
      if (!isStillOwner()) return;
      await details.put(id, route);
      keptNames.set(id, name);
    }
  } finally {
    const routes = listed.flatMap((route) =>
      keptNames.has(route.id) ? { ...route, name: keptNames.get(route.id)! } : [],
    );
    if (isStillOwner()) useSavedRoutes.setState({ routes });
  }
}

/** Its key lies under that of the list, so whatever outdates the list brings the device up to date too. */
export function mirrorSavedRoutes(): void {
  let lastTurn = Promise.resolve();
  const options = (ownerId: string | null) => ({
    queryKey: [...queries.library.list.key(), 'whole', ownerId],
    queryFn: async () => {
      if (!ownerId || ownerId !== signedInId()) return null;
      const listed = await listOnServer();
      // What fails now is made up for when the list is next fetched.
      lastTurn = lastTurn.then(() => mirror(ownerId, listed)).catch(() => undefined);
      return null;
    },
    staleTime: 0,
  });
  const observer = new QueryObserver(queryClient, options(signedInId()));
  observer.subscribe(() => undefined);
  useAccount.subscribe(() => observer.setOptions(options(signedInId())));
}

/** Hands the device's saved routes to an account, or to nobody. Another account's are removed. */
export async function setSavedRoutesOwner(ownerId: string | null): Promise<void> {
  if (useSavedRoutes.getState().ownerId === ownerId) return;
  useSavedRoutes.setState({ ownerId, routes: [] });
  await details.clear();
}

export function useSavedRoute(id: string): RouteDetail | undefined {
  const name = useSavedRoutes(({ routes }) => routes.find((route) => route.id === id)?.name);
  const { data } = useQuery({
    queryKey: ['savedRoute', id, name],
    queryFn: async () => (await details.get(id)) ?? null,
    enabled: name !== undefined,
  });
  return data ?? undefined;
}
