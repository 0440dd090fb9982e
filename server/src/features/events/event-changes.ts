import { compareEvents, type EventSummary, type PostInput } from '@quadwire/contract';

import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { createNotification } from '../notifications/create-notification';
import type { PostRow } from '../posts/lock-post';
import { isCurrentEvent, summarizeEvent, type EventColumns } from './event-summary';
import { removeAttendees } from './remove-attendees';
import { deleteUnseenNotifications, getThrottledStartTime } from './throttle-notifications';

/** Returns the columns that an edit sets besides the content. */
export function getEventChangeColumns(
  storedPost: PostRow,
  { eventStart, eventEnd, eventLocation }: PostInput,
): Partial<Pick<PostRow, 'previousEvent' | 'cancelledAt' | 'cancellationNote'>> {
  const storedEvent = summarizeEvent(storedPost);
  if (!storedEvent || !eventStart) {
    return { previousEvent: null, cancelledAt: null, cancellationNote: null };
  }
  const event = { ...storedEvent, eventStart, eventEnd, eventLocation };
  const { isTimeChanged, isLocationChanged } = compareEvents(storedEvent, event);
  const { eventLocation: storedLocation, ...storedTime } = withholdHiddenLocation(
    storedPost,
    storedEvent,
    event,
  );
  const time = isTimeChanged ? storedTime : (storedPost.previousEvent?.time ?? null);
  const location = isLocationChanged
    ? storedLocation
    : (storedPost.previousEvent?.location ?? null);
  return { previousEvent: time || location ? { time, location } : null };
}

/** A place that is edited out of a hidden post may be why it was hidden, so it is not repeated. */
function withholdHiddenLocation(
  { status }: PostRow,
  previousEvent: EventSummary,
  event: EventSummary,
): EventSummary {
  const shouldWithhold =
    status === 'hidden' && compareEvents(previousEvent, event).isLocationChanged;
  return shouldWithhold ? { ...previousEvent, eventLocation: null } : previousEvent;
}

function hasEventChanged(previousEvent: EventSummary, event: EventSummary): boolean {
  return Object.values(compareEvents(previousEvent, event)).includes(true);
}

/** Tells those going if an edit of the locked `storedPost` changed its time, place or category. */
export async function notifyOfEdit(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  storedPost: PostRow,
  editedPost: EventColumns,
): Promise<void> {
  const storedEvent = summarizeEvent(storedPost);
  const event = summarizeEvent(editedPost);
  if (!storedEvent || storedPost.attendeeCount === 0) return;
  if (!event) {
    return removeAttendees(transaction, jobQueue, storedPost, { kind: 'event_withdrawn' });
  }
  if (!hasEventChanged(storedEvent, event) || ![storedPost, editedPost].some(isCurrentEvent))
    return;

  const kind = 'event_changed';
  const postId = storedPost.id;
  const unseenChange = await deleteUnseenNotifications(transaction, storedPost, [kind]);
  const knownEvent = unseenChange?.previousEvent ?? storedEvent;
  if (!hasEventChanged(knownEvent, event)) return;
  const previousEvent = withholdHiddenLocation(storedPost, knownEvent, event);
  await createNotification(
    transaction,
    jobQueue,
    { kind, postId, event, previousEvent },
    { startTime: await getThrottledStartTime(transaction, postId, [kind]) },
  );
}
