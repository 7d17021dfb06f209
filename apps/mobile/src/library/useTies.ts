import type { RouteTies } from '@scenic/core/library/contract';
import { useQuery } from '@tanstack/react-query';
import { queries } from '../api/client';

export function useTies(id: string | undefined): RouteTies | undefined {
  return useQuery(queries.library.ties.queryOptions({ input: { id: id ?? '' }, enabled: id !== undefined })).data;
}

/** What saving, publishing or deleting a route makes out of date. */
export const LIBRARY = [queries.library.list.key(), queries.library.ties.key(), queries.suggestions.key()];
