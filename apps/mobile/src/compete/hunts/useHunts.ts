import type { Hunt } from '@scenic/core/compete/hunts';
import { useQuery } from '@tanstack/react-query';
import { useProfile } from '../../account/accountStore';
import { queries } from '../../api/client';
import { useLastHunt } from './hunting';

/** Where the server cannot be reached, the hunt that was last played stands in for the list. */
export function useHunts(): { data: Hunt[] | undefined; error: unknown; refetch: () => void } {
  const { data, error, refetch } = useQuery(queries.hunts.list.queryOptions());
  const { last } = useLastHunt();
  const isOwn = useProfile()?.id === last?.accountId;
  return { data: data?.items ?? (error && last && isOwn ? [last.hunt] : undefined), error, refetch };
}
