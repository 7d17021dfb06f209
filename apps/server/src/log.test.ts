import { afterEach, expect, test, vi } from 'vitest';
import { createLog } from './log';
import { readSettings } from './settings';

afterEach(() => vi.restoreAllMocks());

test('a logged error says what failed and where, without the values that caused it', () => {
  const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const err = Object.assign(new Error('Key (email)=(ada@example.org) near 42.5561,1.5723 already exists'), {
    code: '23505',
    detail: 'ada@example.org',
  });
  createLog(readSettings('.', {})).error({ err }, 'A request failed');

  const line = String(write.mock.calls[0][0]);
  expect(JSON.parse(line)).toMatchObject({ level: 'error', msg: 'A request failed', err: { code: '23505' } });
  expect(line).toContain('log.test.ts');
  expect(line).not.toMatch(/example\.org|42\.5561/);
});
