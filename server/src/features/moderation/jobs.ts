import { REPORTED_TEXT_RETENTION_DAYS } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Job } from '../../infrastructure/services';
import { reviewMailJob } from './review-mail';

export const reportExpiryJob: Job = {
  name: 'delete-expired-reports',
  intervalMinutes: 60,
  async run({ database }): Promise<void> {
    const isExpired = sql`posts.id = post_id and posts.status = 'deleted'
      and deleted_at < now() - make_interval(days => ${REPORTED_TEXT_RETENTION_DAYS})`;
    await sql`delete from reports using posts where ${isExpired}`.execute(database);
    await sql`update moderation_actions set deleted_post_title = null
      from posts where deleted_post_title is not null and ${isExpired}`.execute(database);
  },
};

export const moderationJobs: Job[] = [reviewMailJob, reportExpiryJob];
