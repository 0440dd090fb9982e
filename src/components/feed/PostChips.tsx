import type { EventState, Post, PostCategory } from '@quadwire/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventState } from '../../hooks/feed/useEventState';
import { Chip, ChipRow, type ChipTone } from '../common';
import { AttendanceChip } from '../events/AttendanceChip';

const chipTones: Record<PostCategory | EventState, ChipTone> = {
  news: 'news',
  event: 'event',
  extra: 'neutral',
  upcoming: 'outlined',
  ongoing: 'ongoing',
  past: 'neutral',
};

interface PostChipsProps {
  post: Post;
  /** False where the Going button already shows it. */
  showsAttendance?: boolean;
  /** Drawn after the chips. */
  children?: ReactNode;
}

/** The category, an event's current state and attendance, and the label of a hidden post. */
export function PostChips({
  post,
  showsAttendance = true,
  children,
}: PostChipsProps): ReactElement {
  const { t } = useTranslation();
  const eventState = useEventState(post);
  const hasAttendanceChip = post.isCancelled || (showsAttendance && eventState !== 'past');
  return (
    <ChipRow>
      <Chip label={t(`feed.categories.${post.category}`)} tone={chipTones[post.category]} />
      {eventState && !post.isCancelled && (
        <Chip label={t(`feed.eventStates.${eventState}`)} tone={chipTones[eventState]} />
      )}
      {eventState && hasAttendanceChip && <AttendanceChip event={post} />}
      {post.status === 'hidden' && <Chip label={t('feed.hiddenByModerator')} tone="error" />}
      {children}
    </ChipRow>
  );
}
