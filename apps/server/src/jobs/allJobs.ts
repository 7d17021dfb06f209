import { forgetOldNotifications } from '../notifications/notifications';
import type { Job } from './job';

export const JOBS: Job[] = [forgetOldNotifications];
