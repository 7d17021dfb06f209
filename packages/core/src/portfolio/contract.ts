import * as v from 'valibot';
import { withOptionalSession, withSession } from '../api/session';
import { InstantSchema, UuidSchema } from '../api/text';
import { LatLngSchema } from '../geo/latLng';
import { AuthorSchema } from '../profile/profile';
import { RouteSummarySchema } from '../routes/route';
import { BadgeIdSchema, TotalsSchema } from './badges';

export const PassSchema = v.object({
  ...LatLngSchema.entries,
  key: v.string(),
  name: v.string(),
  country: v.nullable(v.string()),
  elevationM: v.nullable(v.number()),
});
export type Pass = v.InferOutput<typeof PassSchema>;

export const CollectedPassSchema = v.object({ ...PassSchema.entries, crossedAt: v.nullable(InstantSchema) });
export type CollectedPass = v.InferOutput<typeof CollectedPassSchema>;

export const PortfolioSchema = v.object({
  totals: TotalsSchema,
  badges: v.array(v.object({ id: BadgeIdSchema, earnedAt: InstantSchema })),
});
export type Portfolio = v.InferOutput<typeof PortfolioSchema>;

/** Only what the driver chose to show. Their posts are in the feed. */
export const DriverSchema = v.object({
  ...AuthorSchema.entries,
  /** Null unless they are on the leaderboards. */
  standing: v.nullable(v.object({ points: v.number(), country: v.string() })),
  routes: v.array(RouteSummarySchema),
});
export type Driver = v.InferOutput<typeof DriverSchema>;

export const portfolioContract = {
  get: withSession
    .route({ method: 'GET', path: '/me/portfolio', summary: 'The caller’s totals and badges' })
    .output(PortfolioSchema),
  roads: withSession
    .route({ method: 'GET', path: '/me/roads', summary: 'The thinned line of each of the caller’s drives' })
    .output(v.object({ polylines: v.array(v.string()) })),
  passes: withSession
    .route({
      method: 'GET',
      path: '/me/passes',
      summary: 'The map’s road passes, and when the caller first crossed each',
    })
    .output(v.object({ passes: v.array(CollectedPassSchema) })),
  driver: withOptionalSession
    .route({ method: 'GET', path: '/drivers/{id}', summary: 'What another driver has shared' })
    .input(v.object({ id: UuidSchema }))
    .output(DriverSchema),
};
