import { sql } from 'kysely';

import type { Job } from '../../infrastructure/services';
import { insertNotification } from '../notifications/create-notification';
import { dispatchNotification } from '../notifications/dispatch-notification';
import { IS_ANNOUNCEABLE_SQL } from '../notifications/kinds/event-kinds';

/** Sends "New event" for a visible event that has not ended, at most once per post. */
export const announceEventJob: Job<{ postId: string }> = {
  name: 'announce-event',
  run: (services, { postId }) =>
    services.database.transaction().execute(async (transaction) => {
      const { numAffectedRows: insertedCount } = await sql`
        insert into announced_events
        select id from posts where id = ${postId} and ${sql.raw(IS_ANNOUNCEABLE_SQL)}
        on conflict do nothing`.execute(transaction);
      if (!insertedCount) return;
      const notificationId = await insertNotification(transaction, { kind: 'new_event', postId });
      await dispatchNotification(transaction, services, notificationId);
    }),
};
