import * as v from 'valibot';
import { DRIVING_STYLES, RoadTypesSchema, VEHICLES } from '../routing/options';

export const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'nl', 'pt'] as const;
export const UNITS = ['km', 'mi'] as const;
export const FUEL_TYPES = ['petrol', 'diesel', 'electric'] as const;
export const THEME_MODES = ['auto', 'light', 'dark'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Units = (typeof UNITS)[number];
export type FuelType = (typeof FUEL_TYPES)[number];
export type ThemeMode = (typeof THEME_MODES)[number];

export const LanguageSchema = v.picklist(LANGUAGES);

/** What a guest keeps on the device, and a signed-in driver in their profile. */
export const SettingsSchema = v.object({
  language: LanguageSchema,
  units: v.picklist(UNITS),
  vehicleType: v.picklist(VEHICLES),
  fuelType: v.picklist(FUEL_TYPES),
  /** Litres, or kWh, per 100 km. */
  consumption: v.pipe(v.number(), v.minValue(0.5), v.maxValue(100)),
  /** Per litre, or per kWh. */
  fuelPricePerUnit: v.pipe(v.number(), v.minValue(0), v.maxValue(100_000)),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as EUR')),
  roadPrefs: RoadTypesSchema,
  drivingStyle: v.picklist(DRIVING_STYLES),
  themeMode: v.picklist(THEME_MODES),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  units: 'km',
  vehicleType: 'car',
  fuelType: 'petrol',
  consumption: 7,
  fuelPricePerUnit: 1.8,
  currency: 'EUR',
  roadPrefs: [],
  drivingStyle: 'relaxed',
  themeMode: 'auto',
};
