import { forgetPositions } from '../convoy/convoy';
import { remindOfDrive } from '../groupDrives/notices';
import { forgetOldNotifications } from '../notifications/notifications';
import type { Job } from './job';

export const JOBS: Job[] = [remindOfDrive, forgetPositions, forgetOldNotifications];
