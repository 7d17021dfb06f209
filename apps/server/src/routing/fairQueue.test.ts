import { expect, test } from 'vitest';
import { createFairQueue, type Ticket } from './fairQueue';

function givenQueue(slots: number) {
  const queue = createFairQueue(slots);
  const started: string[] = [];
  const tickets = new Map<string, Ticket>();
  return {
    started,
    /** A job's first letter is its caller. */
    join: (...jobs: string[]) =>
      jobs.forEach((job) =>
        tickets.set(
          job,
          queue.join(job[0], () => started.push(job)),
        ),
      ),
    leave: (...jobs: string[]) => jobs.forEach((job) => tickets.get(job)!.leave()),
  };
}

test('a busy caller leaves the last slot free, so another starts at once', () => {
  const { join, started } = givenQueue(3);
  join('a1', 'a2', 'a3', 'a4', 'b1');
  expect(started).toEqual(['a1', 'a2', 'b1']);
});

test('callers take turns on a single slot, however much one has queued', () => {
  const { join, leave, started } = givenQueue(1);
  join('a1', 'a2', 'a3', 'b1', 'b2');
  leave('a1', 'b1', 'a2', 'b2');
  expect(started).toEqual(['a1', 'b1', 'a2', 'b2', 'a3']);
});

test('a job that leaves the queue never starts', () => {
  const { join, leave, started } = givenQueue(1);
  join('a1', 'b1', 'c1');
  leave('b1', 'a1');
  expect(started).toEqual(['a1', 'c1']);
});

test('a caller with an endless backlog is refused, and others are not', () => {
  const { join } = givenQueue(1);
  expect(() => join(...Array.from({ length: 300 }, (_, index) => `a${index}`))).toThrow('Too many requests');
  expect(() => join('b1')).not.toThrow();
});
