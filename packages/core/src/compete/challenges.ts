import * as v from 'valibot';
import { InstantSchema, typedLine, UuidSchema } from '../api/text';
import { BadgeIdSchema } from '../portfolio/badges';

export const CHALLENGE_TYPES = ['distance', 'routeCount', 'country'] as const;
export type ChallengeType = (typeof CHALLENGE_TYPES)[number];

export const ChallengeSchema = v.object({
  id: v.string(),
  /** Null where the app words it from the type and target. */
  title: v.nullable(v.string()),
  type: v.picklist(CHALLENGE_TYPES),
  /** Kilometres, routes or countries. */
  target: v.number(),
  startsAt: InstantSchema,
  endsAt: InstantSchema,
  points: v.number(),
  badgeId: BadgeIdSchema,
  /** A competition has a ranking of its own. */
  isCompetition: v.boolean(),
  club: v.nullable(v.object({ id: UuidSchema, name: v.string(), isOwn: v.boolean() })),
  /** The caller's progress. */
  value: v.number(),
  completedAt: v.nullable(InstantSchema),
});
export type Challenge = v.InferOutput<typeof ChallengeSchema>;

export const CHALLENGE_TITLE_LENGTH = { min: 3, max: 60 } as const;
export const MAX_CHALLENGE_TARGET = 100_000;

export const ClubChallengeFieldsSchema = v.object({
  title: typedLine(CHALLENGE_TITLE_LENGTH),
  type: v.picklist(CHALLENGE_TYPES),
  target: v.pipe(v.number(), v.minValue(1), v.maxValue(MAX_CHALLENGE_TARGET)),
  days: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(366)),
  isCompetition: v.boolean(),
});
export type ClubChallengeFields = v.InferOutput<typeof ClubChallengeFieldsSchema>;

export interface CountedDrive {
  startedAt: Date;
  distanceKm: number;
  /** The route of which it covered enough, if any. */
  drivenRouteKey: string | null;
  countries: string[];
}

/** From the drives inside a challenge's window, earliest first. */
export function progressOf(
  { type, target }: Pick<Challenge, 'type' | 'target'>,
  drives: readonly CountedDrive[],
): { value: number; completedAt: Date | null } {
  const seen = new Set<string>();
  let [metres, value] = [0, 0];
  let completedAt: Date | null = null;
  for (const { startedAt, distanceKm, drivenRouteKey, countries } of drives) {
    metres += Math.round(distanceKm * 1000);
    for (const key of type === 'country' ? countries : [drivenRouteKey]) if (key) seen.add(key);
    value = type === 'distance' ? metres / 1000 : seen.size;
    if (value >= target) completedAt ??= startedAt;
  }
  return { value, completedAt };
}
