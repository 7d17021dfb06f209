import type { Settings } from './profile/settings';
import { KM_PER_MILE } from './units';

const LITRES_PER_UK_GALLON = 4.54609;

export const CONSUMPTION_SYMBOLS = { litresPer100Km: 'L/100 km', mpg: 'mpg', kwhPer100Km: 'kWh/100 km' } as const;
export type ConsumptionUnit = keyof typeof CONSUMPTION_SYMBOLS;

/** Unrounded. It is shown to the whole unit of currency, and marked as an estimate. */
export function fuelCost(
  lengthKm: number,
  { consumption, fuelPricePerUnit }: Pick<Settings, 'consumption' | 'fuelPricePerUnit'>,
): number {
  return (lengthKm * consumption * fuelPricePerUnit) / 100;
}

export function usualConsumptionUnit({ fuelType, units }: Pick<Settings, 'fuelType' | 'units'>): ConsumptionUnit {
  if (fuelType === 'electric') return 'kwhPer100Km';
  return units === 'mi' ? 'mpg' : 'litresPer100Km';
}

/** Between the stored figure, per 100 km, and the one shown in `unit`. The same sum goes both ways. */
export function convertConsumption(value: number, unit: ConsumptionUnit): number {
  return unit === 'mpg' ? (100 * LITRES_PER_UK_GALLON) / (KM_PER_MILE * value) : value;
}
