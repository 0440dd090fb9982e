import type { JobDefinition } from '../jobs/job-definition';

export const moderationJobs: JobDefinition[] = [];
