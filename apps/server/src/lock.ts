import { lock } from 'proper-lockfile';

/** How long the lock of a killed process stays in the way. */
const STALE_MS = 8000;

/** Gives the function that unlocks, or nothing while another process holds the lock. */
export async function tryLock(file: string): Promise<(() => Promise<void>) | undefined> {
  try {
    return await lock(file, { realpath: false, stale: STALE_MS, update: 1000 });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ELOCKED') return undefined;
    throw error;
  }
}
