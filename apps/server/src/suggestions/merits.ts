import { isInSeason, type RouteSummary } from '@scenic/core/routes/route';
import type { Reason } from '@scenic/core/suggestions/reasons';
import type { Candidate, SuggestionRequest } from './suggester';

/** One thing that speaks for or against a route. Only a merit that can be said truthfully has a reason. */
export interface Merit {
  points: number;
  reason?: Reason;
}

type Judge = (route: Candidate, request: SuggestionRequest) => Merit[];
type Character = Pick<RouteSummary, 'roadTypes' | 'difficulty'>;

/** Half the points for being near are gone at this distance: about an hour's drive. */
const NEAR_KM = 60;
const BENDY_PER_KM = 3;
/** A route starts as if this many drivers had found it average, so that one vote does not decide. */
const PRIOR_RATINGS = 3;
const AVERAGE_STARS = 3.5;

/** 0 for nothing in common, 1 for the same road types and difficulty. */
export function likeness(a: Character, b: Character): number {
  const shared = a.roadTypes.filter((type) => b.roadTypes.includes(type)).length;
  const either = new Set([...a.roadTypes, ...b.roadTypes]).size;
  return 0.7 * (shared / (either || 1)) + (a.difficulty === b.difficulty ? 0.3 : 0);
}

const byRoadTypes: Judge = ({ roadTypes }, { profile }) =>
  profile.roadPrefs
    .filter((type) => roadTypes.includes(type))
    .map((type, i) => ({ points: i ? 1 : 3, reason: { type } }));

const byStyle: Judge = ({ difficulty, bends, lengthKm }, { profile }) => {
  if (profile.drivingStyle === 'relaxed') {
    return [
      difficulty === 'easy'
        ? { points: 1.5, reason: { type: 'easy' } }
        : { points: difficulty === 'moderate' ? 0.7 : 0 },
    ];
  }
  const bendiness = Math.min(2, (bends ?? 0) / lengthKm / BENDY_PER_KM);
  const reason: Reason | undefined =
    bends && bends >= 10 && bendiness >= 0.5 ? { type: 'bends', count: bends } : undefined;
  return [{ points: bendiness, reason }, { points: difficulty === 'challenging' ? 0.7 : 0 }];
};

const byHome: Judge = ({ countries, region }, { profile }) => [
  { points: profile.country && countries.includes(profile.country) ? 1 : 0 },
  ...(region && region === profile.region ? [{ points: 1.2, reason: { type: 'homeRegion' } } as const] : []),
];

const byDistance: Judge = ({ distanceKm }) => {
  if (distanceKm === undefined) return [];
  const reason = distanceKm < NEAR_KM ? ({ type: 'near', distanceKm } as const) : undefined;
  return [
    { points: 1.4 * 0.5 ** (distanceKm / NEAR_KM), reason },
    { points: -Math.log2(1 + distanceKm / NEAR_KM) * 2 },
  ];
};

const bySeason: Judge = ({ season }, { month }) => {
  if (!season) return [];
  return [isInSeason(season, month) ? { points: 0.8, reason: { type: 'inSeason' } } : { points: -8 }];
};

const byTaste: Judge = (route, { known }) => {
  const itself = known.find(({ id }) => id === route.id);
  // They know it already; one that they disliked should hardly ever come back.
  if (itself) return [{ points: (itself.stars ?? 5) <= 2 ? -10 : -2 }];
  const closest = (routes: typeof known) =>
    routes.map((other) => ({ ...other, alike: likeness(route, other) })).sort((a, b) => b.alike - a.alike)[0];
  const liked = closest(known.filter(({ stars }) => stars === null || stars >= 4));
  const disliked = closest(known.filter(({ stars }) => stars !== null && stars <= 2));
  const reason: Reason | undefined =
    liked?.alike >= 0.65
      ? { type: liked.stars ? 'likeRated' : liked.wasDriven ? 'likeDriven' : 'likeSaved', name: liked.name }
      : undefined;
  return [{ points: 2 * (liked?.alike ?? 0), reason }, { points: -2 * (disliked?.alike ?? 0) }];
};

const byStanding: Judge = ({ ratingAvg, ratingCount, source, navigable }) => [
  {
    points: (1.5 * ((ratingAvg ?? AVERAGE_STARS) - AVERAGE_STARS) * ratingCount) / (ratingCount + PRIOR_RATINGS),
    reason: ratingAvg !== null && ratingAvg >= 4 ? { type: 'rated', stars: ratingAvg } : undefined,
  },
  source === 'found' ? { points: 0, reason: { type: 'found' } } : { points: 0.6, reason: { type: 'curated' } },
  { points: navigable ? 0 : -20 },
];

/** Worth no points, but worth saying. */
const byClimb: Judge = ({ ascentM }) =>
  ascentM && ascentM >= 400 ? [{ points: 0, reason: { type: 'climb', ascentM } }] : [];

const JUDGES = [byClimb, byRoadTypes, byStyle, byHome, byDistance, bySeason, byTaste, byStanding];

export const meritsOf: Judge = (route, request) => JUDGES.flatMap((judge) => judge(route, request));
