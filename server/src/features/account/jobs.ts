import type { Job } from '../../infrastructure/services';
import { completeAccountDeletionJob } from './delete-account';
import { tombstoneExpiryJob } from './tombstones';

export const accountJobs: Job[] = [completeAccountDeletionJob, tombstoneExpiryJob];
