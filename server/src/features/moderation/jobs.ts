import {
  AUTO_HIDE_REPORT_COUNT,
  buildPostLink,
  REPORTED_TEXT_RETENTION_DAYS,
} from '@quadwire/contract';
import { sql } from 'kysely';

import type { Job } from '../../infrastructure/services';

/** Tells one moderator about an automatically hidden post, unless it was reviewed meanwhile. */
export const autoHideMailJob: Job<{ postId: string; moderatorId: string }> = {
  name: 'send-auto-hide-mail',
  async run({ config, database, mailer }, { postId, moderatorId }): Promise<void> {
    const row = await database
      .selectFrom(['posts', 'users'])
      .select(['title', 'email'])
      .where('posts.id', '=', postId)
      .where('status', '=', 'hidden')
      .where('isAutoHidden', '=', true)
      .where('users.id', '=', moderatorId)
      .where('isModerator', '=', true)
      .executeTakeFirst();
    if (row === undefined) return;
    await mailer.sendMail({
      to: row.email,
      subject: `A post needs review: ${row.title}`,
      text: [
        `"${row.title}" was hidden automatically after ${AUTO_HIDE_REPORT_COUNT} reports. It stays hidden until a moderator reviews it.`,
        `Open the post: ${buildPostLink(config.publicUrl, postId)}`,
        'You can read the reports in Quadwire under Profile, Moderation queue.',
        `You get this e-mail because you moderate Quadwire for ${config.communityName}.`,
      ].join('\n\n'),
    });
  },
};

export const reportExpiryJob: Job = {
  name: 'delete-expired-reports',
  intervalMinutes: 60,
  async run({ database }): Promise<void> {
    await database
      .deleteFrom('reports')
      .using('posts')
      .whereRef('posts.id', '=', 'reports.postId')
      .where('posts.status', '=', 'deleted')
      .where(
        'deletedAt',
        '<',
        sql<Date>`now() - ${REPORTED_TEXT_RETENTION_DAYS} * interval '1 day'`,
      )
      .execute();
  },
};

export const moderationJobs: Job[] = [autoHideMailJob, reportExpiryJob];
