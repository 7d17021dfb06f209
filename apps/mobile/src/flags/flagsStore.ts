import { DEFAULT_FLAGS, type Flags, FlagsSchema } from '@scenic/core/flags/flags';
import { QueryObserver } from '@tanstack/react-query';
import { queries } from '../api/client';
import { queryClient } from '../api/connection';
import { createKeptStore } from '../storage/keptStore';

/** The last values that the server gave, which hold while it cannot be reached. */
export const useFlags = createKeptStore<Flags>({
  name: 'flags',
  version: 1,
  schema: FlagsSchema,
  initial: DEFAULT_FLAGS,
});

/** Asks now, and again whenever the app returns to the front or to the network. */
export function followFlags(): void {
  new QueryObserver(queryClient, queries.flags.queryOptions()).subscribe(({ data }) => {
    if (data) useFlags.setState(data);
  });
}
