import { distanceM } from '@scenic/core/geo/measure';
import { MAX_SUGGESTIONS } from '@scenic/core/suggestions/contract';
import { type Reason, wordReason } from '@scenic/core/suggestions/reasons';
import { likeness, type Merit, meritsOf } from './merits';
import type { Candidate, RoutePick, RouteSuggester } from './suggester';

const SAME_PLACE_M = 3000;

/** What a route loses for being like one that is already picked, or in the same place. */
function sameness(a: Candidate, b: Candidate): number {
  const together = a.markers.filter((marker) => b.markers.some((other) => distanceM(marker, other) < SAME_PLACE_M));
  return 1.5 * likeness(a, b) + together.length / (a.markers.length || 1);
}

/** The strongest reason, preferring one that no earlier pick has given. */
function bestReason(merits: Merit[], given: Set<Reason['type']>): Reason {
  const reasons = merits.toSorted((a, b) => b.points - a.points).flatMap(({ reason }) => reason ?? []);
  const isPersonal = ({ type }: Reason) => type !== 'curated' && type !== 'found';
  const fresh = reasons.filter(({ type }) => !given.has(type));
  return fresh.find(isPersonal) ?? fresh[0] ?? reasons.find(isPersonal) ?? reasons[0];
}

export const localSuggester: RouteSuggester = {
  async suggest(request) {
    const left = request.candidates.map((route) => {
      const merits = meritsOf(route, request);
      return { route, merits, points: merits.reduce((sum, { points }) => sum + points, 0), repeats: 0 };
    });
    const picks: RoutePick[] = [];
    const given = new Set<Reason['type']>();
    while (left.length > 0 && picks.length < MAX_SUGGESTIONS) {
      const { route, merits } = left.sort((a, b) => b.points - b.repeats - (a.points - a.repeats)).shift()!;
      const reason = bestReason(merits, given);
      given.add(reason.type);
      picks.push({ routeId: route.id, reason: wordReason(reason, request.profile) });
      for (const other of left) other.repeats = Math.max(other.repeats, sameness(other.route, route));
    }
    return picks;
  },
};
