import { RouteIdSchema } from '@scenic/core/routes/route';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { curve, type Feature, importCountryside, type Spot } from './testing/countryside';

const village = (name: string, at: Spot): Feature => ({ tags: { place: 'village', name }, line: [at] });
const road = (northM: number, windM: number, tags = {}): Feature => ({
  tags: { highway: 'secondary', ...tags },
  line: curve([0, northM], [10_000, northM], { windM }),
});

const pass = road(0, 110, { 'access:conditional': 'no @ (Jan-Nov)' });
const HILLS = {
  pass,
  summit: { tags: { mountain_pass: 'yes', name: 'Hohes Joch' }, line: [pass.line[250]] },
  between: road(3000, 70),
  west: village('Überau', [0, 3100]),
  east: village('Niederau', [10_000, 3100]),
  numbered: road(7000, 45, { ref: 'L 12' }),
  motorway: road(-3000, 110, { highway: 'motorway' }),
  gravel: road(-6000, 110, { surface: 'gravel' }),
  straight: road(-9000, 0),
};

test('the good roads are found, best first, and named after a pass, their ends or their number', () => {
  const map = importCountryside(HILLS);
  const drives = map.router.foundDrives();
  expect(drives.map(({ name }) => name)).toEqual(['Hohes Joch', 'Überau – Niederau', 'L 12']);
  expect(drives.map(({ directions }) => map.roadsOf(directions))).toEqual([['pass'], ['between'], ['numbered']]);
  for (const { id } of drives) expect(v.is(RouteIdSchema, id)).toBe(true);
});

test('ids outlive a redrawn road, a new junction and another region', () => {
  const idsOf = (features: Record<string, Feature>) =>
    importCountryside(features)
      .router.foundDrives()
      .map(({ id }) => id);
  const between = road(3000, 75);
  const later = idsOf({
    elsewhere: road(200_000, 120, { ref: 'L 12' }),
    ...HILLS,
    between: { ...between, line: between.line.toReversed() },
    track: { tags: { highway: 'track' }, line: [between.line[100], [2000, 3500]] },
  });
  expect(later).toHaveLength(4);
  expect(later).toEqual(expect.arrayContaining(idsOf(HILLS)));
});

test('flat country has its drive too, and names without Latin letters get an id', () => {
  const map = importCountryside({ lane: road(0, 36, { name: 'Παλαιά Οδός' }) });
  const [drive] = map.router.foundDrives();
  expect(drive.name).toBe('Παλαιά Οδός');
  expect(drive.id).toMatch(/^found-[a-z0-9]+$/);
});
