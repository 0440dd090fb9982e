import type { Post } from '@quadwire/contract';
import { useTranslation } from 'react-i18next';

import { formatAuthorLabel } from '../../utils/authorLabel';
import { formatRelativeTime } from '../../utils/dateFormat';
import { formatEventStart } from '../../utils/eventTimeFormat';
import { useClock } from '../common/useClock';
import { useEventTimeText } from '../events/useEventTimeText';
import { useEventState } from './useEventState';

/** Returns what a screen reader says for a row: the title first, and no abbreviated age. */
export function usePostRowLabel(post: Post, excerpt: string, isNew: boolean): string {
  const { t } = useTranslation();
  const eventState = useEventState(post);
  const startText = useEventTimeText(post, formatEventStart);
  const age = useClock((nowMs) => formatRelativeTime(post.createdAt, nowMs, 'long'));
  return [
    post.title,
    isNew && t('feed.newPost'),
    t(`feed.categories.${post.category}`),
    post.status === 'hidden' && t('feed.hiddenByModerator'),
    eventState && t(post.isCancelled ? 'events.cancelled' : `feed.eventStates.${eventState}`),
    post.isAttending && !post.isCancelled && eventState !== 'past' && t('events.going.label'),
    startText,
    post.eventLocation,
    formatAuthorLabel(post.author),
    age,
    post.editedAt !== null && t('post.edited'),
    excerpt,
  ]
    .filter(Boolean)
    .join('. ');
}
