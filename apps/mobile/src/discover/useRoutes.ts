import type { RouteSummary } from '@scenic/core/routes/route';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { queries } from '../api/client';
import { byCursor } from '../api/paging';
import { useSettings } from '../settings/settingsStore';
import { useDebounced } from '../ui/useDebounced';
import { queryOf, type RouteFilters } from './filters';

export type RoutesQuery = UseInfiniteQueryResult<RouteSummary[]>;

const allItems = ({ pages }: { pages: { items: RouteSummary[] }[] }) => pages.flatMap(({ items }) => items);

export function useRoutes(filters: RouteFilters): RoutesQuery {
  const language = useSettings((settings) => settings.language);
  const query = queryOf({ ...filters, name: useDebounced(filters.name) });
  return useInfiniteQuery(
    queries.routes.list.infiniteOptions({
      input: (cursor: string | undefined) => ({ ...query, language, cursor }),
      ...byCursor,
      placeholderData: keepPreviousData,
      select: allItems,
    }),
  );
}
