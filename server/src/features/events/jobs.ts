import type { Job } from '../../infrastructure/services';
import { announceEventJob } from './announce-event';
import { scheduleRemindersJob } from './reminders';

export const eventJobs: Job[] = [announceEventJob, scheduleRemindersJob];
