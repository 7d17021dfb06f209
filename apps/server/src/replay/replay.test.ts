import type { Fix } from '@scenic/core/geo/fix';
import type { LatLng } from '@scenic/core/geo/latLng';
import { measureLine, nearestOnLine, pointAt } from '@scenic/core/geo/line';
import { offsetByM } from '@scenic/core/geo/measure';
import { encodePolyline } from '@scenic/core/geo/polyline';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import type { GuidedDirections } from '@scenic/navigation';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { readDirections, readFixes } from './readInputs';
import { replay, type ReplayEvent } from './replay';

const folder = mkdtempSync(path.join(tmpdir(), 'scenic-replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name: string, content: string | Buffer): string {
  writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}

async function eventsOf(directions: GuidedDirections, fixes: Fix[]): Promise<ReplayEvent[]> {
  const settings = { units: 'km', refuel: 'fuel', warnsOfHairpins: false, warnsOfViewpoints: false } as const;
  const events: ReplayEvent[] = [];
  for await (const event of replay(directions, fixes, { language: 'en', settings })) events.push(event);
  return events;
}

const start = { lat: 47, lng: 9 };
const corner = offsetByM(start, 2000, 0);
const end = offsetByM(corner, 0, 600);
const line = measureLine([start, corner, end]);
const fixes = Array.from({ length: 131 }, (_, i) => ({ ...pointAt(line, i * 20), atMs: i * 1000, accuracyM: 5 }));
const jsonLines = fixes.map((fix) => JSON.stringify(fix));

test('directions with only the public fields, in OSRM’s words, guide through a silence', async () => {
  const steps = [
    { type: 'depart', location: start, atM: 0 },
    { type: 'new name', modifier: 'straight', name: 'High Street', location: start, atM: 900 },
    { type: 'rotary', exit: 3, name: null, location: corner, atM: 2000 },
    { type: 'arrive', location: end, atM: 2600 },
  ];
  const file = saved('route.json', JSON.stringify({ polyline: encodePolyline(line.points), durationS: 130, steps }));
  const heard = fixes.filter(({ atMs }) => atMs < 50_000 || atMs > 98_000);
  const events = await eventsOf(await readDirections(file), heard);

  expect(events.filter(({ type }) => type === 'progress').map(({ atMs }) => atMs)).toEqual(
    heard.map(({ atMs }) => atMs),
  );
  expect(events).toContainEqual({
    atMs: expect.closeTo(95_000, -3.5),
    type: 'speak',
    text: 'At the roundabout, take the third exit.',
  });
  expect(events.filter(({ type }) => type === 'arrived')).toHaveLength(1);
});

test('fixes read the same as Windows saves them', async () => {
  const utf16 = Buffer.from(`\uFEFF${jsonLines.join('\r\n')}\r\n\r\n`, 'utf16le');
  expect(await readFixes(saved('windows.jsonl', utf16))).toEqual(fixes);
});

test('a bad file is refused with its name, its line and its fault', async () => {
  await expect(readFixes(saved('a.jsonl', `${jsonLines[0]}\n{"lat":1,"lng":2}`))).rejects.toThrow(
    'a.jsonl, line 2: atMs is missing',
  );
  await expect(readFixes(saved('b.jsonl', '{"lat":'))).rejects.toThrow(/b\.jsonl, line 1: Invalid JSON/);
  await expect(readFixes(saved('c.jsonl', ''))).rejects.toThrow('c.jsonl holds no fixes');
  await expect(readDirections(saved('d.json', '{}'))).rejects.toThrow('d.json: polyline is missing');
});

function simplified(points: LatLng[], toleranceM: number): LatLng[] {
  const chord = measureLine([points[0], points[points.length - 1]]);
  const offsM = points.map((point) => nearestOnLine(chord, point).offM);
  const worst = offsM.indexOf(Math.max(...offsM));
  if (offsM[worst] <= toleranceM) return [...chord.points];
  return [
    ...simplified(points.slice(0, worst + 1), toleranceM),
    ...simplified(points.slice(worst), toleranceM).slice(1),
  ];
}

describe.runIf(hasShared())('real recordings', () => {
  test.each([5, 10, 20])('raise no false alarm along their own lines, simplified to %i m', async (toleranceM) => {
    const files = readdirSync(sharedPath('gpx/drives'));
    expect(files.length).toBeGreaterThan(2);
    for (const file of files) {
      const recorded = await readFixes(sharedPath('gpx/drives', file));
      const polyline = encodePolyline(simplified(recorded, toleranceM));
      const durationS = (recorded[recorded.length - 1].atMs - recorded[0].atMs) / 1000;
      const events = await eventsOf({ polyline, durationS, steps: [] }, recorded);
      const news = events.filter(({ type }) => type !== 'progress' && type !== 'speak');
      expect({ file, news }).toMatchObject({ file, news: [{ type: 'arrived' }] });
    }
  });
});
