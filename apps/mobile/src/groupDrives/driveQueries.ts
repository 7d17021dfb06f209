import type { GroupDrive } from '@scenic/core/groupDrives/contract';
import { api, queries } from '../api/client';

/** What a change to a drive outdates. Its line is large, and is kept by its revision instead. */
export const DRIVES = [
  queries.groupDrives.upcoming.key(),
  queries.groupDrives.list.key(),
  queries.groupDrives.get.key(),
  queries.convoy.key(),
];

/** A drive goes live and ends by the clock, of which no event tells. */
export const STATUS_POLL_MS = 30_000;

export const lineQuery = ({ id, revision }: Pick<GroupDrive, 'id' | 'revision'>) => ({
  queryKey: [...queries.groupDrives.line.key({ input: { id } }), revision],
  queryFn: () => api.groupDrives.line({ id }),
  staleTime: Infinity,
});
