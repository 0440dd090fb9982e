import type { Post } from '@quadwire/contract';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancellation } from '../../hooks/detail/useCancellation';
import { useCurrentUser } from '../../store/sessionStore';
import { Banner } from '../common';

/** Shows a cancelled event's note, and lets its author undo the cancellation. */
export function CancellationNotice({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { startWrite, isPending } = useCancellation(post.id);
  const isAuthor = useCurrentUser().id === post.author.id;
  const undoAction = {
    label: t('cancellation.undo'),
    isLoading: isPending,
    onPress: (): void => void startWrite(null),
  };
  const note = post.cancellationNote;
  return (
    <Banner
      message={note ? t('cancellation.noticeWithNote', { note }) : t('cancellation.notice')}
      icon={CalendarXIcon}
      tone="error"
      action={isAuthor ? undoAction : undefined}
      isRounded
    />
  );
}
