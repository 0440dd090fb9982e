import { NOTIFICATION_RETENTION_DAYS } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Job } from '../../infrastructure/services';
import { dispatchNotificationJob } from './dispatch-notification';
import { BATCH_JOBS } from './push-delivery';

export const deleteExpiredNotificationsJob: Job = {
  name: 'delete-expired-notifications',
  intervalMinutes: 60,
  async run({ database }): Promise<void> {
    const expiredRows = await database
      .selectFrom('notifications')
      .select('id')
      .where('createdAt', '<', sql<Date>`now() - ${NOTIFICATION_RETENTION_DAYS} * interval '1 day'`)
      .execute();
    // One statement each, since a notification can have every member as a recipient.
    for (const { id } of expiredRows) {
      await database.deleteFrom('notifications').where('id', '=', id).execute();
    }
  },
};

export const notificationJobs: Job[] = [
  dispatchNotificationJob,
  ...Object.values(BATCH_JOBS),
  deleteExpiredNotificationsJob,
];
