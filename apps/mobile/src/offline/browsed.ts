import type { Query } from '@tanstack/react-query';
import * as v from 'valibot';
import { queryClient } from '../api/connection';
import { NoReply } from '../api/failure';
import { createKeptStore } from '../storage/keptStore';
import { defineTable } from '../storage/table';
import { digest } from './digest';

const MAX_ANSWERS = 300;
/** Answers that are wrong a minute later, or that have an offline source of their own. */
const NEVER_KEPT = ['routing', 'convoy', 'flags', 'places.geocode', 'places.along', 'places.openingWeek'];
/** As old as can be, so that an answer from the device is asked for again at the first chance. */
const RESTORED_AT = 0;

const answers = defineTable({ name: 'browsed', version: 1, schema: v.unknown() });
const useKeys = createKeptStore({
  name: 'browsedKeys',
  version: 1,
  schema: v.object({ newestFirst: v.array(v.string()) }),
  initial: { newestFirst: [] },
});

/** The key of an API call begins with its path in the contract. */
function isWorthKeeping({ queryKey: [path] }: Query): boolean {
  if (!Array.isArray(path)) return path === 'mapStyle';
  return !NEVER_KEPT.includes(path[0]) && !NEVER_KEPT.includes(path.join('.'));
}

async function keep({ queryHash, state }: Query): Promise<void> {
  const key = digest(queryHash);
  const keys = [key, ...useKeys.getState().newestFirst.filter((other) => other !== key)];
  useKeys.setState({ newestFirst: keys.slice(0, MAX_ANSWERS) });
  await Promise.all([answers.put(key, state.data), ...keys.slice(MAX_ANSWERS).map(answers.remove)]);
}

async function restore(query: Query): Promise<void> {
  const key = digest(query.queryHash);
  const data = await answers.get(key);
  if (data === undefined || query.state.data !== undefined || !useKeys.getState().newestFirst.includes(key)) return;
  queryClient.setQueryData(query.queryKey, data, { updatedAt: RESTORED_AT });
}

/**
 * Writes each answer to the device, and reads one back only when the server gives no reply. A refusal removes it.
 * TanStack's persisters restore first and ask later, which would show a driver with a signal what has since gone.
 */
export function keepWhatIsBrowsed(): () => void {
  async function follow(query: Query): Promise<void> {
    const { status, error, dataUpdatedAt } = query.state;
    if (status === 'success') return dataUpdatedAt === RESTORED_AT ? undefined : keep(query);
    return error instanceof NoReply ? restore(query) : answers.remove(digest(query.queryHash));
  }
  return queryClient.getQueryCache().subscribe((event) => {
    const hasSettled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
    // A full disk only means that this answer cannot be read offline.
    if (hasSettled && isWorthKeeping(event.query)) void follow(event.query).catch(() => undefined);
  });
}

export function forgetBrowsed(): Promise<void> {
  useKeys.setState({ newestFirst: [] });
  return answers.clear();
}
