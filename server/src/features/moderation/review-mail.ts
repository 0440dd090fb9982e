import { addMinutes } from 'date-fns';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Job, Services } from '../../infrastructure/services';
import { selectUser } from '../users/select-user';
import type { UserRow } from '../users/user-json';
import { isActiveModerator, listActiveModerators } from './moderators';
import { buildReviewMail } from './review-mail-text';
import { IS_AWAITING_REVIEW_SQL } from './review-sql';

const MAIL_INTERVAL_MINUTES = 15;

function enqueueReviewMail(
  database: Database,
  jobQueue: Services['jobQueue'],
  { id: moderatorId, reviewMailSentAt }: UserRow,
): Promise<void> {
  const startTime = reviewMailSentAt
    ? addMinutes(reviewMailSentAt, MAIL_INTERVAL_MINUTES)
    : undefined;
  return jobQueue.enqueueJob(
    database,
    reviewMailJob,
    { moderatorId },
    { startTime, deduplicationKey: moderatorId },
  );
}

/** Records a mail as sent now. Returns false, and records nothing, within the last one's interval. */
async function startMailInterval(database: Database, moderatorId: string): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update users set review_mail_sent_at = now() where id = ${moderatorId} and coalesce(
      review_mail_sent_at <= now() - make_interval(mins => ${MAIL_INTERVAL_MINUTES}), true)`.execute(
    database,
  );
  return numAffectedRows === 1n;
}

/** Mails one moderator every post that awaits review, if there still is any. */
export const reviewMailJob: Job<{ moderatorId: string }> = {
  // The jobs that 1.0.0 left pending have this name.
  name: 'send-auto-hide-mail',
  async run({ config, database, jobQueue, mailer }, { moderatorId }): Promise<void> {
    const moderator = await selectUser(database, moderatorId)
      .where(isActiveModerator)
      .executeTakeFirst();
    const posts = await database
      .selectFrom('posts')
      .select(['id', 'title', 'reportCount', 'isAutoHidden'])
      .where(sql.raw<boolean>(IS_AWAITING_REVIEW_SQL))
      .orderBy('reportCount', 'desc')
      .orderBy('createdAt')
      .execute();
    if (moderator === undefined || posts.length === 0) return;
    if (!(await startMailInterval(database, moderatorId))) {
      return enqueueReviewMail(database, jobQueue, moderator);
    }
    try {
      await mailer.sendMail({ to: moderator.email, ...buildReviewMail(config, posts) });
    } catch (error) {
      const { reviewMailSentAt } = moderator;
      await database
        .updateTable('users')
        .set({ reviewMailSentAt })
        .where('id', '=', moderatorId)
        .execute();
      throw error;
    }
  },
};

/** Enqueues one job per moderator, so that a rejected address does not repeat the others' mail. */
export async function enqueueReviewMails(
  transaction: Database,
  jobQueue: Services['jobQueue'],
): Promise<void> {
  for (const moderator of await listActiveModerators(transaction)) {
    await enqueueReviewMail(transaction, jobQueue, moderator);
  }
}
