import type { JobDefinition } from '../jobs/job-definition';

export const pushJobs: JobDefinition[] = [];
