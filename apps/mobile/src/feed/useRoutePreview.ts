import type { RouteSummary } from '@scenic/core/routes/route';
import type { Directions } from '@scenic/core/routing/directions';
import { useQuery } from '@tanstack/react-query';
import { queries } from '../api/client';
import type { Attachment } from './openComposer';

export interface RoutePreview {
  isWanted: boolean;
  /** What readers will get. A post with a route waits for it, so that nothing goes out unseen. */
  route?: RouteSummary;
  trim?: { whole: Directions; shared: Directions } | null;
  error: unknown;
  retry: () => void;
}

export function useRoutePreview({ listed, ...input }: Attachment): RoutePreview {
  const isWanted = Boolean(input.routeId ?? input.line);
  const { data, error, refetch } = useQuery(
    queries.feed.previewRoute.queryOptions({ input, enabled: isWanted && !listed }),
  );
  return { isWanted, route: listed, ...data, error, retry: refetch };
}
