import { seededRandom } from '@scenic/core/random';
import { FULL_SHARE, ROAD_TYPE_BIT, scenicGrade } from '@scenic/router';
import { describe, expect, test } from 'vitest';
import type { Tags } from '../osm/types';
import { bestRoads } from './bestRoads';
import { bendsAmong, cornersOf } from './curvature';
import { Raster } from './raster';
import { curve, type Feature, importCountryside, type Spot } from './testing/countryside';

const cornersAlong = (line: readonly Spot[]) =>
  cornersOf({ eastM: line.map(([east]) => east), northM: line.map(([, north]) => north) });
const bendM = (line: readonly Spot[]) => cornersAlong(line).reduce((sum, corner) => sum + corner.bendM, 0);
const halfCircle = (radiusM: number, steps: number): Spot[] => [
  [-300, radiusM],
  ...Array.from({ length: steps + 1 }, (_, i): Spot => {
    const angle = (Math.PI * i) / steps;
    return [radiusM * Math.sin(angle), radiusM * Math.cos(angle)];
  }),
  [-300, -radiusM],
];

describe('bends', () => {
  test('a straight road traced with an unsteady hand has none', () => {
    const random = seededRandom(1);
    expect(bendM(Array.from({ length: 400 }, (_, i): Spot => [5 * i, random() - 0.5]))).toBe(0);
  });

  test('a bend counts about the same however finely it was traced', () => {
    expect(bendM(halfCircle(80, 100)) / bendM(halfCircle(80, 8))).toBeCloseTo(1, 0);
  });

  test('a sweeping curve is no bend, and only a tight one is a hairpin', () => {
    const kinds = [600, 100, 15].map((radiusM) => bendsAmong(cornersAlong(halfCircle(radiusM, 40))));
    expect(kinds.map((bends) => bends.map(({ isHairpin }) => isHairpin))).toEqual([[], [false], [true]]);
  });

  test('side roads that cut a road into pieces take none of its bends away', () => {
    const line = curve([0, 0], [4000, 0], { windM: 70 });
    const sideRoads = line.flatMap((spot, i): Feature[] =>
      i % 3 !== 1 ? [] : [{ tags: { highway: 'track' }, line: [spot, [spot[0], -500]] }],
    );
    const [whole, cut] = [[], sideRoads].map((others) => {
      const { graph } = importCountryside({
        road: { tags: { highway: 'secondary' }, line },
        ...Object.fromEntries(others.entries()),
      });
      return graph.segmentBendM.reduce((sum, metres) => sum + metres, 0);
    });
    expect(whole).toBeGreaterThan(2000);
    expect(cut / whole).toBeCloseTo(1, 1);
  });

  test.each<Tags>([{ highway: 'primary', junction: 'roundabout' }, { highway: 'primary_link' }])(
    '%o has none',
    (tags) => {
      const { graph } = importCountryside({ road: { tags, line: halfCircle(40, 12) } });
      expect([...graph.segmentBendM]).toEqual([0]);
    },
  );
});

describe('the score', () => {
  const winding = curve([0, 0], [2000, 0], { windM: 40 });
  const around: Spot[] = [[-500, -400], [2500, -400], [2500, 400], [-500, 400], [-500, -400]]; // prettier-ignore
  const scoreOf = (
    tags: Tags,
    others: Record<string, Feature> = {},
    terrain?: (east: number, north: number) => number,
  ) => {
    const map = importCountryside(
      { road: { tags: { highway: 'secondary', ...tags }, line: winding }, ...others },
      terrain,
    );
    return map.graph.segmentScore[map.segmentOf('road')];
  };
  const plain = scoreOf({});

  test.each<[string, Feature]>([
    ['woods', { tags: { landuse: 'forest' }, line: around }],
    ['a river', { tags: { waterway: 'river' }, line: curve([0, -50], [2000, -50]) }],
    ['a lake', { tags: { natural: 'water' }, line: around.map(([east, north]) => [east, north - 480]) }],
    ['the coast', { tags: { natural: 'coastline' }, line: curve([0, -300], [2000, -300]) }],
    ['a viewpoint', { tags: { tourism: 'viewpoint' }, line: [[1000, 120]] }],
    ['a pass', { tags: { mountain_pass: 'yes' }, line: [winding[50]] }],
  ])('%s raises it', (_, feature) => {
    expect(scoreOf({}, { feature })).toBeGreaterThan(plain + 10);
  });

  test('so do relief and height', () => {
    expect(scoreOf({}, {}, (_, northM) => 300 + northM / 4)).toBeGreaterThan(plain + 10);
    expect(scoreOf({}, {}, () => 1900)).toBeGreaterThan(plain + 10);
    expect(scoreOf({}, {}, () => 100)).toBe(plain);
  });

  test.each<Tags>([{ highway: 'motorway' }, { tunnel: 'yes' }, { maxspeed: '30' }, { surface: 'gravel' }])(
    '%o lowers it',
    (tags) => expect(scoreOf(tags)).toBeLessThan(plain / 2),
  );

  test('so do streets all around, industry and traffic lights', () => {
    const streets = Object.fromEntries(
      Array.from({ length: 25 }, (_, i) => [
        i,
        { tags: { highway: 'residential' }, line: curve([80 * i, -300], [80 * i, 300]) },
      ]),
    );
    expect(scoreOf({}, streets)).toBeLessThan(0.7 * plain);
    expect(scoreOf({}, { works: { tags: { landuse: 'industrial' }, line: around } })).toBeLessThan(0.5 * plain);
    expect(scoreOf({}, { lights: { tags: { highway: 'traffic_signals' }, line: [winding[50]] } })).toBeLessThan(plain);
  });

  test('without a coastline, terrain at sea level shows the sea', () => {
    const map = importCountryside({ road: { tags: { highway: 'secondary' }, line: winding } }, (_, northM) =>
      northM < -200 ? 0 : 12,
    );
    expect(map.graph.segmentRoadTypes[0] & ROAD_TYPE_BIT.coastal).not.toBe(0);
    expect(map.graph.segmentWater[0]).toBe(FULL_SHARE);
  });
});

test('the best roads are long runs of good road, and not every good corner', () => {
  const tags = { highway: 'secondary' };
  const { graph } = importCountryside({
    great: { tags, line: curve([0, 0], [4000, 0], { windM: 90 }) },
    brief: { tags, line: curve([0, 2000], [800, 2000], { windM: 90 }) },
    dull: { tags, line: curve([0, 4000], [4000, 4000]) },
  });
  expect([...graph.segmentScore].filter((score) => scenicGrade(score) > 0)).toHaveLength(2);
  expect([...bestRoads(graph)].map(({ latE7 }) => latE7.length)).toEqual([201]);
});

test('a filled area keeps its hole, also south and west of zero', () => {
  const square = (half: number) => ({
    latE7: [-half, -half, half, half, -half],
    lngE7: [-half, half, half, -half, -half],
  });
  const raster = new Raster();
  raster.fill([square(2e6), square(5e5)], 1);
  expect([0, 1e6, -1e6, 3e6].map((offE7) => raster.at(offE7, offE7))).toEqual([0, 1, 1, 0]);
});
