import { getReminderTimeMs } from '@quadwire/contract';
import { sql } from 'kysely';

import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock';
import type { Job } from '../../infrastructure/services';
import { createNotification } from '../notifications/create-notification';
import { IS_REMINDABLE_SQL, REMINDER_TIME_SQL } from '../notifications/kinds/event-kinds';
import { EVENT_COLUMNS, summarizeEvent } from './event-summary';

/** Longer than the job's interval, so that each reminder is scheduled before its time. */
const LOOKAHEAD_MINUTES = 2;

/**
 * Schedules the reminders that are about to be due. It reads each event's current start, so an edit
 * or an import has nothing to reschedule. A start that moves by minutes gets no second reminder.
 */
export const scheduleRemindersJob: Job = {
  name: 'schedule-reminders',
  intervalMinutes: 1,
  timeoutSeconds: 30,
  run: ({ database, jobQueue }) =>
    database.transaction().execute(async (transaction) => {
      // A retry can overlap the next run.
      await acquireAdvisoryLock(transaction, 'schedule-reminders');
      const posts = await transaction
        .selectFrom('posts')
        .select(['id', ...EVENT_COLUMNS])
        .where(
          sql.raw<boolean>(`event_effective_end > now() and attendee_count > 0
            and ${IS_REMINDABLE_SQL}
            and ${REMINDER_TIME_SQL} < now() + interval '${LOOKAHEAD_MINUTES} minutes'
            and not exists (select from notifications
              where post_id = posts.id and kind = 'event_reminder'
                and notifications.created_at > now() - interval '30 minutes')`),
        )
        .execute();
      for (const post of posts) {
        const event = summarizeEvent(post)!;
        await createNotification(
          transaction,
          jobQueue,
          { kind: 'event_reminder', postId: post.id, event },
          { startTime: new Date(getReminderTimeMs(event)) },
        );
      }
    }),
};
