import { LANGUAGES, UNITS } from '@scenic/core/profile/settings';
import { STEP_MODIFIERS, STEP_TYPES, type Step } from '@scenic/core/routing/directions';
import { describe, expect, test } from 'vitest';
import { at, corners, drawn } from '../testing/lines';
import { TestDrive } from '../testing/TestDrive';
import type { Sentence } from './sentence';
import { wordPrompt, wordSteps } from './words';

const oneTurn = drawn(corners('0,0 8000,0 8000,3000'), {
  steps: [{ type: 'turn', modifier: 'left', name: 'Pass Road', atM: 8000 }],
});

describe('timing', () => {
  test('at motorway speed a turn is told three times, each once', () => {
    expect(new TestDrive(oneTurn).drive('0,0 8000,0 8000,3000', 33).texts).toEqual([
      'Follow the road for 8 kilometres.',
      'In 2 kilometres, turn left onto Pass Road.',
      'In 800 metres, turn left onto Pass Road.',
      'Turn left onto Pass Road.',
      'Follow Pass Road for 3 kilometres.',

      'In 800 metres, you reach your destination.',
      'You have arrived at your destination.',
    ]);
  });

  test('in town it is told twice and later, here in miles', () => {
    const drive = new TestDrive(oneTurn, { units: 'mi' }).drive('0,0 8000,0', 9);
    expect(drive.texts).toEqual([
      'Follow the road for 5 miles.',
      'In 200 yards, turn left onto Pass Road.',
      'Turn left onto Pass Road.',
    ]);
    expect((8000 - drive.said[2].alongM) / 9).toBeGreaterThan(4);
  });

  test('close turns are told together, and a roundabout by its exit', () => {
    const steps: Omit<Step, 'location'>[] = [
      { type: 'roundabout', exit: 2, modifier: 'straight', ref: 'CG-3;E9', atM: 1000 },
      { type: 'exit roundabout', ref: 'CG-3', atM: 1050 },
      { type: 'turn', modifier: 'right', atM: 1110 },
    ];
    const drive = new TestDrive(drawn(corners('0,0 1110,0 1110,-900'), { steps })).drive('0,0 1110,0', 10);
    expect(drive.texts.slice(1)).toEqual([
      'In 200 metres, at the roundabout, take the second exit, then turn right.',
      'At the roundabout, take the second exit, then turn right.',
      'Leave the roundabout, then turn right.',
      'Turn right.',
    ]);
  });

  test('waiting at a junction repeats nothing, however the fixes wander', () => {
    const drive = new TestDrive(oneTurn).drive('7000,0 7990,0', 10).forget();
    for (let i = 0; i < 60; i++) drive.fix(i % 2 ? [7975, 0] : [8000, 15], { speedMps: 0 });
    expect(drive.texts).toEqual([]);
  });

  test('repeat gives the distance as it is now', () => {
    const drive = new TestDrive(oneTurn).drive('0,0 5000,0').forget();
    expect(drive.send({ type: 'repeat' }).texts).toEqual(['In 3 kilometres, turn left onto Pass Road.']);
  });
});

describe('warnings', () => {
  const pass = drawn(corners('0,0 20000,0'), {
    highlights: [
      { type: 'hairpin', side: 'left', atM: 2000 },
      { type: 'hairpin', side: 'right', atM: 2300 },
      { type: 'pass', name: 'Furka', atM: 3900 },
      { type: 'viewpoint', name: 'Mirador', side: 'right', atM: 4000 },
    ],
    notices: [{ type: 'fuelGap', fromM: 7000, toM: 87_000 }],
    unmatched: [{ fromM: 8000, toM: 9000 }],
  });

  test('name the first hairpin after a fast stretch, a viewpoint, the last fuel and an unmapped road', () => {
    expect(new TestDrive(pass).drive('0,0 10000,0').texts.slice(1)).toEqual([
      'Hairpin left ahead.',
      'In 400 metres, there is a viewpoint: Mirador on the right.',
      'Top of the pass: Furka.',
      'Fuel in 2 kilometres. It is the last for 80 kilometres.',
      'This road is not on the map. Follow the line.',
    ]);
  });

  test('spare a slow driver the hairpin, and can be switched off', () => {
    expect(new TestDrive(pass).drive('0,0 3000,0', 10).texts).toHaveLength(1);
    const quiet = new TestDrive(pass, { warnsOfHairpins: false, warnsOfViewpoints: false, refuel: 'charger' });
    expect(quiet.drive('0,0 7000,0').texts).toHaveLength(1);
  });
});

describe('wording', () => {
  const turn = { type: 'turn', modifier: 'left', ref: 'B12', location: at([0, 0]), atM: 0, doneAtM: 0 } as const;

  test.each([
    ['en', 'In 300 metres, turn left onto B12.', 'In half a mile, turn left onto B12.'],
    ['fr', 'Dans 300 mètres, tournez à gauche sur B12.', 'Dans un demi-mile, tournez à gauche sur B12.'],
    ['de', 'In 300 Metern links auf B12 abbiegen.', 'In einer halben Meile links auf B12 abbiegen.'],
    ['es', 'En 300 metros, gira a la izquierda hacia B12.', 'En media milla, gira a la izquierda hacia B12.'],
    ['it', 'Tra 300 metri, svolta a sinistra su B12.', 'Tra mezzo miglio, svolta a sinistra su B12.'],
    ['nl', 'Over 300 meter links afslaan naar B12.', 'Over een halve mijl links afslaan naar B12.'],
    ['pt', 'Daqui a 300 metros, vira à esquerda para B12.', 'Daqui a meia milha, vira à esquerda para B12.'],
  ] as const)('%s rounds as people speak', (language, inKm, inMiles) => {
    expect(wordPrompt([{ type: 'manoeuvre', manoeuvres: [turn], inM: 312 }], language, 'km')).toBe(inKm);
    expect(wordPrompt([{ type: 'manoeuvre', manoeuvres: [turn], inM: 790 }], language, 'mi')).toBe(inMiles);
  });

  test.each(LANGUAGES)('%s has a whole sentence for every step and every distance', (language) => {
    const steps = STEP_TYPES.flatMap((type) =>
      [undefined, ...STEP_MODIFIERS].flatMap((modifier) =>
        [{}, { name: 'Via', exit: 3 }, { destinations: ['Ordino'], exit: 11 }].map((road): Step => ({
          type,
          modifier,
          location: turn.location,
          atM: 0,
          ...road,
        })),
      ),
    );
    const distances = Array.from({ length: 300 }, (_, i): Sentence[] => [
      { type: 'follow', forM: i * 20 },
      { type: 'lastFuel', refuel: 'charger', inM: i * 20, gapM: 90_000 },
    ]);
    const texts = [
      ...wordSteps(steps, language),
      ...UNITS.flatMap((units) => distances.map((both) => wordPrompt(both, language, units))),
    ];
    expect(
      texts.filter((text) => !/^\p{Lu}|^\d/u.test(text) || /[{}]|undefined| {2}|\d\.\d|\b1 |\s$/.test(text)),
    ).toEqual([]);
  });
});
