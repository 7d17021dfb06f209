import { expect, test } from 'vitest';
import { createFormat } from './format';

const metric = createFormat({ language: 'en', locale: 'en-IE', units: 'km', currency: 'EUR' });
const british = createFormat({ language: 'en', locale: 'en-GB', units: 'mi', currency: 'GBP' });
const german = createFormat({ language: 'de', locale: 'de-DE', units: 'km', currency: 'EUR' });
const plain = (text: string) => text.replaceAll('\u00A0', ' ');

test.each([
  [204, '200 m', '220 yd'],
  [996, '1 km', '0.6 mi'],
  [9_440, '9.4 km', '5.9 mi'],
  [1_234_000, '1,234 km', '767 mi'],
])('%i m is %s or %s', (metres, inKm, inMiles) => {
  expect([plain(metric.distance(metres)), plain(british.distance(metres))]).toEqual([inKm, inMiles]);
});

test.each([
  [0, '0 min'],
  [10, '1 min'],
  [3_580, '1 h'],
  [4_800, '1 h 20 min'],
])('%i s is %s', (seconds, text) => {
  expect(plain(metric.duration(seconds))).toBe(text);
});

test('heights and speeds follow the units', () => {
  expect([british.height(1000), british.speed(96.56), metric.speed(80)].map(plain)).toEqual([
    '3,281 ft',
    '60 mph',
    '80 km/h',
  ]);
});

test('acceptance 1: a cost of 12.6 is shown as 13', () => {
  expect([metric.money(12.6), german.money(12.6)].map(plain)).toEqual(['€13', '13 €']);
});

test('numbers, months and countries are in the language, and a typed figure has no thousands separator', () => {
  expect([german.distance(9_440), german.month(3), german.country('CH')].map(plain)).toEqual([
    '9,4 km',
    'März',
    'Schweiz',
  ]);
  expect(german.editable(1250.5, 2)).toBe('1250,5');
});
