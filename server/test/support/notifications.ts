import { addMinutes } from 'date-fns';

import { insertPost } from './factories';
import { waitForJobs } from './jobs';

export async function insertAttendances({ database }, post, attendees) {
  const rows = attendees.map(({ id }) => ({ postId: post.id, userId: id }));
  if (rows.length > 0) await database.insertInto('attendances').values(rows).execute();
}

/** Inserts an event that starts in `delayMinutes`, with `attendees` going. */
export async function insertAttendedEvent(
  testServer,
  author,
  attendees,
  delayMinutes,
  columns = {},
) {
  const post = await insertPost(testServer, author, {
    title: 'Winter jazz night',
    category: 'event',
    eventStart: addMinutes(Date.now(), delayMinutes),
    eventLocation: 'Union Hall',
    ...columns,
  });
  await insertAttendances(testServer, post, attendees);
  return post;
}

/** Waits for the jobs that are due, then returns the member's Activity, oldest first. */
export async function listActivity(testServer, member) {
  await waitForJobs(testServer);
  const { body } = await testServer.sendRequest(member, 'GET', '/me/notifications?limit=50');
  return body.items.reverse();
}

/** Returns what the gateway delivered to the member's device, oldest first. */
export function listPushes(gateway, { pushToken }) {
  return gateway.deliveries.filter(({ tokens }) => tokens.includes(pushToken));
}
