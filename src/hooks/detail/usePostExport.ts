import { buildPostLink, type Post } from '@quadwire/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addHours } from 'date-fns/addHours';

import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { getEventDays, type EventPost } from '../../utils/eventDays';
import { showToast } from '../../utils/toast';
import { useCommunityConfig } from '../app/useCommunityConfig';
import { showErrorToast } from '../common/useWrite';

/** Length of the calendar entry for an event without an end: the default of calendar apps. */
const defaultEntryDurationHours = 1;

/** Opens the share sheet with a post's title and link. */
export function useSharePost(): UseMutationResult<void, Error, Post> {
  const { shareService } = useServices();
  const { data: loadedConfig, refetch } = useCommunityConfig();
  return useMutation({
    mutationFn: async ({ id, title }) => {
      const config = loadedConfig ?? (await refetch({ throwOnError: true })).data;
      if (config) await shareService.shareLink({ title, url: buildPostLink(config.publicUrl, id) });
    },
    onError: showErrorToast,
  });
}

/** Opens the calendar's editor for an event post. Offline, the notes may lack the post's link. */
export function useAddToCalendar(): UseMutationResult<void, Error, EventPost> {
  const { calendarService } = useServices();
  const { data: config } = useCommunityConfig();
  return useMutation({
    mutationFn: async (event) => {
      const { id, title, body, eventStart, eventEnd, eventLocation, isAllDay } = event;
      const { firstDayMs, lastDayMs } = getEventDays(event, config?.timeZone ?? null);
      const end = eventEnd ?? addHours(eventStart, defaultEntryDurationHours);
      const result = await calendarService.openEventEditor({
        title,
        startDate: new Date(isAllDay ? firstDayMs : eventStart),
        endDate: new Date(isAllDay ? lastDayMs : end),
        allDay: isAllDay,
        location: eventLocation ?? '',
        notes: config ? `${body}\n\n${buildPostLink(config.publicUrl, id)}` : body,
      });
      if (result === 'denied') showToast(i18n.t('post.event.calendarDenied'));
    },
    onError: () => showToast(i18n.t('post.event.calendarFailed')),
  });
}
