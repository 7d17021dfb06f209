import type { Job } from '../jobs/job';
import { setRecurringChallenges } from './challenges/recurring';
import { forgetOldPositions } from './hunts/hunts';
import { keepHuntsRunning } from './hunts/keepRunning';

/** There is always something to take part in, also where no curator has set anything. */
export const keepContestsRunning: Job = {
  name: 'keep-contests-running',
  schedule: '5 * * * *',
  runsAtStart: true,
  async run(services) {
    const now = new Date();
    await setRecurringChallenges(services.db, now);
    await forgetOldPositions(services.db);
    const build = services.map.current();
    if (build) await keepHuntsRunning(services, build, now);
  },
};
