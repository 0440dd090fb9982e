import type { Post } from '@quadwire/contract';
import { subHours } from 'date-fns';

import type { Database } from '../../server/src/infrastructure/database/connection';
import type { SendRequest } from './api-client';

/** What has happened to events that the student is going to, oldest first. */
const EVENT_CHANGES = [
  {
    title: 'Open night at the observatory',
    ageHours: 2,
    method: 'PUT',
    pathSuffix: '/cancellation',
    body: { note: 'Clouds all night, sorry. We will try again next month.' },
  },
  {
    title: 'Winter jazz night',
    ageHours: 1,
    method: 'PATCH',
    pathSuffix: '',
    body: { eventLocation: 'Great Hall' },
  },
] as const;

/** Moves and cancels events through the API, which fills the Activity of those going. */
export async function changeEvents(
  database: Database,
  sendRequest: SendRequest,
  posts: Post[],
): Promise<void> {
  for (const { title, ageHours, method, pathSuffix, body } of EVENT_CHANGES) {
    const { id, author } = posts.find((post) => post.title === title)!;
    await sendRequest(author.id, method, `/posts/${id}${pathSuffix}`, body);
    const createdAt = subHours(Date.now(), ageHours);
    await database
      .updateTable('notifications')
      .set({ createdAt })
      .where('createdAt', '>', createdAt)
      .execute();
  }
}
