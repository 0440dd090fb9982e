import type { NoticeInput, Post } from '@quadwire/contract';

import { hasErrorReason } from '../../api/apiError';
import { publishNotice, removeNotice } from '../../api/services/notice.service';
import { i18n } from '../../i18n';
import { trackModeratorRole } from '../../store/moderatorRole';
import { requestPoll } from '../../store/sync/pollStore';
import { showToast } from '../../utils/toast';
import { showErrorToast, useWrite, type WriteState } from '../common/useWrite';
import { invalidateModerationQueries } from '../moderation/useModeration';

type NoticeSettings = Pick<NoticeInput, 'durationHours' | 'shouldNotify'>;

/**
 * Makes this version of `post` the notice, or takes it down if the input is null. Both requests
 * are idempotent, so the moderator can repeat one whose response was lost.
 */
export function useNoticeWrite(
  { id: postId, title, version }: Post,
  onFinished: () => void,
): WriteState<NoticeSettings | null> {
  return useWrite<NoticeSettings | null>({
    key: ['notice'],
    sendRequest: (settings) =>
      trackModeratorRole(
        settings
          ? publishNotice({ ...settings, postId, expectedVersion: version })
          : removeNotice(postId),
      ).finally(requestPoll),
    onSuccess(_result, settings) {
      void invalidateModerationQueries();
      onFinished();
      showToast(i18n.t(settings ? 'notice.published' : 'notice.removed', { title }));
    },
    onError(error) {
      if (hasErrorReason(error, 'post_changed')) onFinished();
      showErrorToast(error);
    },
  });
}
