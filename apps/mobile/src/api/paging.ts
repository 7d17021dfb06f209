import type { Page } from '@scenic/core/api/paging';

/** For `infiniteOptions` on any list of the API. */
export const byCursor = {
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor ?? undefined,
};
