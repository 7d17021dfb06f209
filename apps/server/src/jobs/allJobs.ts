import { forgetPositions } from '../convoy/convoy';
import { remindOfDrive } from '../groupDrives/notices';
import { sweepMedia } from '../media/sweep';
import { forgetOldNotifications } from '../notifications/notifications';
import { keepContestsRunning } from '../compete/contests';
import { recomputeLeaderboards } from '../compete/leaderboard/leaderboard';
import type { Job } from './job';

export const JOBS: Job[] = [
  recomputeLeaderboards,
  keepContestsRunning,
  sweepMedia,
  remindOfDrive,
  forgetPositions,
  forgetOldNotifications,
];
