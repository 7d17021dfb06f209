import * as v from 'valibot';
import { InstantSchema, typedLine, UuidSchema } from '../api/text';
import { CountryCodeSchema, RegionCodeSchema } from '../geo/country';
import { SettingsSchema } from './settings';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 } as const;

/** What a profile holds beyond the settings that a guest has too. */
export const IdentitySchema = v.object({
  displayName: typedLine(DISPLAY_NAME_LENGTH),
  country: v.nullable(CountryCodeSchema),
  region: v.nullable(RegionCodeSchema),
});

const EditableSchema = v.object({
  ...SettingsSchema.entries,
  ...IdentitySchema.entries,
  shareLiveLocation: v.boolean(),
  onLeaderboards: v.boolean(),
  /** False until the driver has been through onboarding. */
  onboarded: v.boolean(),
});

export const ProfileChangeSchema = v.partial(EditableSchema);
export type ProfileChange = v.InferOutput<typeof ProfileChangeSchema>;

export const ProfileSchema = v.object({
  ...EditableSchema.entries,
  id: UuidSchema,
  email: v.string(),
  points: v.number(),
  streakDays: v.number(),
  lastDriveDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  createdAt: InstantSchema,
});
export type Profile = v.InferOutput<typeof ProfileSchema>;

/** All that other people see of a driver. */
export const AuthorSchema = v.object({ id: UuidSchema, displayName: v.string() });
export type Author = v.InferOutput<typeof AuthorSchema>;
