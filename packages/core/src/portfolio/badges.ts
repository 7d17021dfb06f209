import * as v from 'valibot';

/** What a driver has done so far. Nothing here grows by going faster. */
export const TotalsSchema = v.object({
  drives: v.number(),
  distanceKm: v.number(),
  ascentM: v.number(),
  passes: v.number(),
  countries: v.number(),
  routes: v.number(),
  longestStreakDays: v.number(),
});
export type Totals = v.InferOutput<typeof TotalsSchema>;

export const MILESTONES = {
  firstDrive: { of: 'drives', target: 1 },
  regular: { of: 'drives', target: 25 },
  dayTripper: { of: 'distanceKm', target: 100 },
  tourer: { of: 'distanceKm', target: 1000 },
  grandTourer: { of: 'distanceKm', target: 10_000 },
  firstPass: { of: 'passes', target: 1 },
  passCollector: { of: 'passes', target: 10 },
  everest: { of: 'ascentM', target: 8849 },
  explorer: { of: 'routes', target: 5 },
  borderCrosser: { of: 'countries', target: 3 },
  longWeekend: { of: 'longestStreakDays', target: 3 },
  fullWeek: { of: 'longestStreakDays', target: 7 },
} as const satisfies Record<string, { of: keyof Totals; target: number }>;
export type MilestoneId = keyof typeof MILESTONES;
export const MILESTONE_IDS = Object.keys(MILESTONES) as MilestoneId[];

/** Won by finishing a challenge or a hunt. */
export const PRIZE_IDS = ['openRoad', 'newRoads', 'abroad', 'clubSpirit', 'treasureFinder'] as const;
export type PrizeId = (typeof PRIZE_IDS)[number];

export const BADGE_IDS = [...MILESTONE_IDS, ...PRIZE_IDS];
export const BadgeIdSchema = v.picklist(BADGE_IDS);
export type BadgeId = v.InferOutput<typeof BadgeIdSchema>;

export const isMilestone = (id: BadgeId): id is MilestoneId => id in MILESTONES;

export const milestonesReached = (totals: Totals): MilestoneId[] =>
  MILESTONE_IDS.filter((id) => totals[MILESTONES[id].of] >= MILESTONES[id].target);
