import type { ModerationActionType, NoticeInput, Post } from '@quadwire/contract';

import { hasErrorReason } from '../../api/apiError';
import { publishNotice, removeNotice } from '../../api/services/notice.service';
import { i18n } from '../../i18n';
import { trackModeratorRole } from '../../store/moderatorRole';
import { useCurrentUser } from '../../store/sessionStore';
import { requestPoll } from '../../store/sync/pollStore';
import { showToast } from '../../utils/toast';
import { showErrorToast, useWrite, type WriteState } from '../common/useWrite';
import { invalidateModerationQueries, isPostActionLogged } from '../moderation/useModeration';

type NoticeSettings = Pick<NoticeInput, 'durationHours' | 'shouldNotify'>;

function getActionType(settings: NoticeSettings | null): ModerationActionType {
  if (settings === null) return 'remove_notice';
  return settings.shouldNotify ? 'announce_notice' : 'publish_notice';
}

/** Makes this version of `post` the notice, or takes it down if the input is null. */
export function useNoticeWrite(
  post: Post,
  onFinished: () => void,
): WriteState<NoticeSettings | null> {
  const { id: postId, title, version } = post;
  const moderatorId = useCurrentUser().id;
  return useWrite<NoticeSettings | null>({
    key: ['notice'],
    sendRequest: (settings) =>
      trackModeratorRole(
        settings
          ? publishNotice({ ...settings, postId, expectedVersion: version })
          : removeNotice(postId),
      ).finally(requestPoll),
    async findResult(settings, sentAtMs) {
      const sentAction = { type: getActionType(settings), moderatorId, sentAtMs };
      return (await isPostActionLogged(post, sentAction)) ? undefined : null;
    },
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
