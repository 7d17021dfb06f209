import type { Profile } from '@scenic/core/profile/profile';
import type { RouteSummary, Season } from '@scenic/core/routes/route';

export interface Candidate extends RouteSummary {
  season: Season | null;
  bends: number | null;
}

/** A route that the driver saved, drove or rated. */
export interface KnownRoute extends Pick<RouteSummary, 'id' | 'name' | 'roadTypes' | 'difficulty'> {
  /** Null unless it was rated. */
  stars: number | null;
  wasDriven?: boolean;
}

export interface SuggestionRequest {
  profile: Profile;
  candidates: Candidate[];
  known: KnownRoute[];
  /** 1 is January. */
  month: number;
}

export interface RoutePick {
  routeId: string;
  reason: string;
}

/** Picks from the candidates, best first. It may be slow, fail or name unknown routes: the caller guards against all three. */
export interface RouteSuggester {
  suggest(request: SuggestionRequest): Promise<RoutePick[]>;
}
