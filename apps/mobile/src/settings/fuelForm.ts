import { type ConsumptionUnit, convertConsumption } from '@scenic/core/fuel';
import { type FuelType, type Settings, SettingsSchema } from '@scenic/core/profile/settings';
import * as v from 'valibot';

/** A number as people type it: `7,5` is 7.5, with any spaces around it. */
const TypedNumberSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^(\d+[.,]?\d*|[.,]\d+)$/),
  v.transform((text) => Number(text.replace(',', '.'))),
);

/** From what is typed in `unit` to what is stored, within the limits that the server also holds. */
export const fuelFormSchema = (unit: ConsumptionUnit) =>
  v.object({
    consumption: v.pipe(
      TypedNumberSchema,
      v.transform((shown) => convertConsumption(shown, unit)),
      SettingsSchema.entries.consumption,
    ),
    fuelPricePerUnit: v.pipe(TypedNumberSchema, SettingsSchema.entries.fuelPricePerUnit),
  });

/** An electric car uses about this many kWh for each litre that a petrol car burns. */
const KWH_PER_LITRE = 2.5;
/** And a kWh costs about this share of a litre. */
const KWH_PRICE_SHARE = 0.2;

const toDecimals = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Litres kept as kWh would give a cost that is far off, so the figures move to typical ones for the new fuel. */
export function withFuelType(settings: Settings, fuelType: FuelType): Partial<Settings> {
  const direction = Number(fuelType === 'electric') - Number(settings.fuelType === 'electric');
  if (direction === 0) return { fuelType };
  const figures = {
    consumption: toDecimals(settings.consumption * KWH_PER_LITRE ** direction, 2),
    fuelPricePerUnit: toDecimals(settings.fuelPricePerUnit * KWH_PRICE_SHARE ** direction, 3),
  };
  return v.is(SettingsSchema, { ...settings, ...figures }) ? { fuelType, ...figures } : { fuelType };
}
