import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertConsumption, fuelCost, usualConsumptionUnit } from './fuel';

test('acceptance 1: 100 km at 7 L/100 km and 1.80 a litre cost 12.6', () => {
  expect(fuelCost(100, { consumption: 7, fuelPricePerUnit: 1.8 })).toBeCloseTo(12.6, 9);
});

test('mpg is by the UK gallon', () => {
  expect(convertConsumption(7, 'mpg')).toBeCloseTo(40.35, 2);
});

test('a consumption that is shown and typed back is unchanged', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.5, max: 100, noNaN: true }), (stored) => {
      expect(convertConsumption(convertConsumption(stored, 'mpg'), 'mpg')).toBeCloseTo(stored, 9);
    }),
    { seed: 1 },
  );
});

test('an electric vehicle uses kWh/100 km, whatever the road signs say', () => {
  expect(usualConsumptionUnit({ fuelType: 'electric', units: 'mi' })).toBe('kwhPer100Km');
  expect(usualConsumptionUnit({ fuelType: 'diesel', units: 'mi' })).toBe('mpg');
});
