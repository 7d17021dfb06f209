import { forgetPositions } from '../convoy/convoy';
import { remindOfDrive } from '../groupDrives/notices';
import { sweepMedia } from '../media/sweep';
import { forgetOldNotifications } from '../notifications/notifications';
import type { Job } from './job';

export const JOBS: Job[] = [sweepMedia, remindOfDrive, forgetPositions, forgetOldNotifications];
