import { tooManyRequests } from '../http/rateLimits';

const MAX_WAITING_PER_CALLER = 200;

export interface Ticket {
  /** Gives the slot back, or leaves the queue if it was never granted. */
  leave(): void;
}

export interface FairQueue {
  /** Calls `start` when the caller has a slot, which may be at once. */
  join(caller: string, start: () => void): Ticket;
}

interface Job {
  start(): void;
  isRunning: boolean;
}

interface Line {
  waiting: Job[];
  running: number;
}

/** Shares slots among callers. They take turns, and whoever already has a slot leaves the last one for someone else. */
export function createFairQueue(slots: number): FairQueue {
  const lines = new Map<string, Line>();
  let freeSlots = slots;

  function nextInTurn(): [string, Line] | undefined {
    let next: [string, Line] | undefined;
    for (const entry of lines) {
      const { waiting, running } = entry[1];
      const mayStart = waiting.length > 0 && freeSlots > (running > 0 ? 1 : 0);
      if (mayStart && (!next || running < next[1].running)) next = entry;
    }
    return next;
  }

  function fillSlots(): void {
    for (let next = nextInTurn(); next; next = nextInTurn()) {
      const line = next[1];
      const job = line.waiting.shift()!;
      job.isRunning = true;
      line.running++;
      freeSlots--;
      job.start();
    }
  }

  return {
    join(caller, start) {
      const line = lines.get(caller) ?? { waiting: [], running: 0 };
      if (line.waiting.length >= MAX_WAITING_PER_CALLER) throw tooManyRequests(1000);
      const job: Job = { start, isRunning: false };
      line.waiting.push(job);
      lines.set(caller, line);
      fillSlots();
      return {
        leave() {
          if (job.isRunning) {
            line.running--;
            freeSlots++;
          } else line.waiting.splice(line.waiting.indexOf(job), 1);
          // A map keeps the order of insertion, so this sends the caller to the back.
          lines.delete(caller);
          if (line.running + line.waiting.length > 0) lines.set(caller, line);
          fillSlots();
        },
      };
    },
  };
}
