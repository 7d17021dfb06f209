import { syncProfile } from '../account/profileSync';
import { queries } from '../api/client';
import { queryClient } from '../api/connection';

/** After a drive or a hunt has earned something. */
export function refreshEarnings(): void {
  const { portfolio, drives, challenges, suggestions, notifications } = queries;
  for (const outdated of [portfolio, drives.list, challenges, suggestions, notifications]) {
    void queryClient.invalidateQueries({ queryKey: outdated.key() });
  }
  void syncProfile();
}
