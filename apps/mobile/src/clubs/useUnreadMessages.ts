import { useQuery } from '@tanstack/react-query';
import { useProfile } from '../account/accountStore';
import { queries } from '../api/client';

export function useUnreadMessages(): number {
  const { data } = useQuery(queries.clubs.list.queryOptions({ enabled: useProfile() !== null }));
  return data?.items.reduce((sum, { unreadCount }) => sum + unreadCount, 0) ?? 0;
}
