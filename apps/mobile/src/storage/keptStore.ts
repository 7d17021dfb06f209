import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { defineTable, type TableDefinition } from './table';

const ONLY_ROW = 'state';

const loading: Promise<void>[] = [];
const failureListeners = new Set<() => void>();
const reportFailure = () => failureListeners.forEach((listener) => listener());

/** A zustand store whose state is one row on the device, written at each change. */
export function createKeptStore<State extends object>({
  initial,
  ...definition
}: TableDefinition<State> & { initial: State }): UseBoundStore<StoreApi<State>> {
  const table = defineTable(definition);
  const store = create<State>(() => initial);

  async function load() {
    const kept = await table.get(ONLY_ROW).catch(() => undefined);
    if (kept && store.getState() === initial) store.setState(kept);
    store.subscribe((state) => void table.put(ONLY_ROW, state).catch(reportFailure));
  }
  loading.push(load());
  return store;
}

/** The app waits for this once, so that no screen flashes its defaults. */
export const keptStoresLoaded = (): Promise<unknown> => Promise.all(loading);

export function onKeepFailed(listener: () => void): () => void {
  failureListeners.add(listener);
  return () => failureListeners.delete(listener);
}
