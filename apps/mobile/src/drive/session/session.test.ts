import type { Fix } from '@scenic/core/geo/fix';
import { describe, expect, test, vi } from 'vitest';
import { drivingTimeS } from '../summary/driveFigures';
import { PLAN } from '../testing/plan';
import { FixClock } from './FixClock';
import { closeDrive, interruptedDrive, keepFixes, keepPlan, type KeptDrive, keptFixes } from './journal';
import { Speaker } from './Speaker';

vi.mock('../../storage/rows', () => import('../../testing/memoryRows'));

const DAY_MS = 24 * 3_600_000;
const fixAt = (atMs: number): Fix => ({ lat: 47, lng: 9, atMs, accuracyM: 5 });

describe('the journal', () => {
  async function givenDrive(id: string, drivenM: number) {
    const snapshot = { alongM: drivenM, lastFix: fixAt(10_000), doneStopsAtM: [], drivenM, topSpeedMps: 20 };
    const drive: KeptDrive = { id, accountId: null, name: id, timeZone: 'UTC', snapshot };
    await keepPlan(drive, PLAN);
    await keepFixes(drive, [fixAt(9000)]);
    await keepFixes(drive, [fixAt(10_000)]);
    return drive;
  }

  test('N18: a drive that was never ended is offered again, with its fixes in order, until it is closed', async () => {
    const drive = await givenDrive('killed', 5000);
    expect(await interruptedDrive(DAY_MS)).toEqual({ drive, plan: PLAN });
    await closeDrive(drive, false);
    expect(await interruptedDrive(DAY_MS)).toBeUndefined();
    expect(await keptFixes(drive)).toEqual([fixAt(9000), fixAt(10_000)]);
  });

  test('a short drive is kept only if it arrived', async () => {
    const [ended, arrived] = [await givenDrive('ended', 999), await givenDrive('arrived', 999)];
    await Promise.all([closeDrive(ended, false), closeDrive(arrived, true)]);
    expect([(await keptFixes(ended)).length, (await keptFixes(arrived)).length]).toEqual([0, 2]);
  });

  test('after a week a drive is closed without asking', async () => {
    await givenDrive('forgotten', 5000);
    expect(await interruptedDrive(8 * DAY_MS)).toBeUndefined();
    expect(await interruptedDrive(DAY_MS)).toBeUndefined();
  });
});

test('N17: late fixes look late, though the phone’s clock is a minute out', () => {
  let wallMs = 60_000;
  const clock = new FixClock(() => wallMs);
  for (let atMs = 0; atMs < 10_000; atMs += 1000) {
    wallMs = atMs + 60_000;
    clock.noteDelivery(atMs);
  }
  expect(clock.nowMs()).toBe(9000);
  wallMs += 600_000;
  for (let atMs = 10_000; atMs < 300_000; atMs += 1000) clock.noteDelivery(atMs);
  expect(clock.nowMs()).toBe(609_000);
});

test('a prompt waits for one other at most, and an urgent one for none', () => {
  const log: string[] = [];
  const speaker = new Speaker({ say: (text) => log.push(text), stop: () => log.push('stop') });
  for (const text of ['a', 'b', 'c']) speaker.say(text, false);
  speaker.say('now', true);
  expect(log).toEqual(['a', 'b', 'stop', 'c', 'stop', 'now']);
});

test('a night’s pause is not driving time', () => {
  expect(drivingTimeS([0, 60_000, DAY_MS, DAY_MS + 60_000].map(fixAt))).toBe(120);
});
