import type { Author } from '@quadwire/contract';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import {
  blockMember,
  fetchIsMemberBlocked,
  unblockMember,
} from '../../api/services/blocks.service';
import { i18n } from '../../i18n';
import { removeAuthorPosts } from '../../store/posts';
import { usePollStore, requestPoll } from '../../store/sync/pollStore';
import { showToast } from '../../utils/toast';
import { useWrite, type WriteState } from '../common/useWrite';

export function useIsBlocked(memberId: string): boolean {
  return usePollStore(({ blockedMemberIds }) => blockedMemberIds.includes(memberId));
}

/** Blocks a member and removes their posts from every list. */
export function useBlockMember(memberId: string, onBlocked: () => void): WriteState {
  return useWrite({
    key: ['block', memberId],
    sendRequest: () => blockMember(memberId),
    findResult: async () => ((await fetchIsMemberBlocked(memberId)) ? undefined : null),
    onSuccess() {
      removeAuthorPosts(memberId);
      void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
      onBlocked();
    },
  });
}

/** Unblocks a member. It stays pending until the block list is reloaded. */
export function useUnblockMember({ id: memberId, displayName: name }: Author): WriteState {
  return useWrite({
    key: ['block', memberId],
    sendRequest: () => unblockMember(memberId),
    findResult: async () => ((await fetchIsMemberBlocked(memberId)) ? null : undefined),
    onSuccess() {
      requestPoll();
      showToast(i18n.t('profile.blocks.unblocked', { name }));
      return queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
    },
  });
}
