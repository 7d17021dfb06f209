import type { RouteSummary } from '@scenic/core/routes/route';

const KINDS = ['curated', 'found', 'noMap'] as const;

export interface RouteSection {
  key: (typeof KINDS)[number];
  data: RouteSummary[];
}

function kindOf({ navigable, source }: RouteSummary): RouteSection['key'] {
  if (!navigable) return 'noMap';
  return source === 'found' ? 'found' : 'curated';
}

/** Each kind under its own heading, in the server's order. */
export const sectionsOf = (routes: RouteSummary[]): RouteSection[] =>
  KINDS.map((key) => ({ key, data: routes.filter((route) => kindOf(route) === key) })).filter(
    ({ data }) => data.length > 0,
  );
