import { DEFAULT_SETTINGS } from '@scenic/core/profile/settings';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { fuelFormSchema, withFuelType } from './fuelForm';

const litres = fuelFormSchema('litresPer100Km').entries.consumption;

test.each(['7.5', '7,5', ' 7,50 ', '07.5'])('"%s" is 7.5', (typed) => {
  expect(v.parse(litres, typed)).toBe(7.5);
});

test.each(['', 'seven', '7,5,1', '-7', '0', '1e1', '750'])('"%s" is refused as a consumption', (typed) => {
  expect(v.safeParse(litres, typed).success).toBe(false);
});

test('mpg is stored as litres per 100 km, and 0 mpg is refused', () => {
  const mpg = fuelFormSchema('mpg').entries.consumption;
  expect(v.parse(mpg, '40')).toBeCloseTo(7.06, 2);
  expect(v.safeParse(mpg, '0').success).toBe(false);
});

test('going electric and back restores the figures, and diesel leaves them alone', () => {
  const electric = { ...DEFAULT_SETTINGS, ...withFuelType(DEFAULT_SETTINGS, 'electric') };
  expect(electric).toMatchObject({ consumption: 17.5, fuelPricePerUnit: 0.36 });
  expect({ ...electric, ...withFuelType(electric, 'petrol') }).toEqual(DEFAULT_SETTINGS);
  expect(withFuelType(DEFAULT_SETTINGS, 'diesel')).toEqual({ fuelType: 'diesel' });
});
