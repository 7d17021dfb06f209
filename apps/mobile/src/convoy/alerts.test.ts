import { arrangeConvoy } from '@scenic/core/convoy/convoy';
import { offsetByM } from '@scenic/core/geo/measure';
import { expect, test } from 'vitest';
import { createTranslator } from '../i18n/translator';
import { convoyAlerts, type ConvoyView } from './alerts';

const { t } = createTranslator('en-GB');
const at = (alongM: number) => ({ ...offsetByM({ lat: 42.5, lng: 1.5 }, 0, alongM), alongM });

/** What "Me" hears over some rounds, each of which places the cars and perhaps a regroup point. */
function heard(rounds: Record<string, number>[]): string[] {
  let before: ConvoyView | undefined;
  return rounds.flatMap(({ regroup: regroupM, ...places }) => {
    const regroup = regroupM ? at(regroupM) : null;
    const reports = Object.entries(places).map(([id, alongM]) => ({
      ...at(alongM),
      ...{ id, displayName: id, role: null, speedMps: 15, stillS: 0, ageS: 0 },
    }));
    const cars = arrangeConvoy({ cars: reports, regroup, lengthM: 50_000 }, before?.cars ?? []);
    const now = { cars, regroup, me: cars.find(({ id }) => id === 'Me') };
    const alerts = convoyAlerts(before, now, t);
    before = now;
    return alerts;
  });
}

test('a regroup point is told of when it is set, when it is near, and when it is lifted', () => {
  const approach = [1000, 2000, 4500, 4800, 5100].map((Me) => ({ Me, regroup: 5000 }));
  expect(heard([{ Me: 500 }, ...approach, { Me: 5100 }])).toEqual([
    'A regroup point has been set.',
    'The regroup point is just ahead. Stop where it is safe.',
    'The convoy is driving on.',
  ]);
});

test('a driver is never told to catch up, and hears two names at most', () => {
  expect(heard([{ Ana: 20_000, Me: 15_000, Ben: 10_000, Cleo: 5000, Dan: 0 }])).toEqual([
    'Ben has fallen behind.',
    'Cleo has fallen behind.',
  ]);
});
