import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import {
  blockMember,
  fetchIsMemberBlocked,
  unblockMember,
} from '../../api/services/blocks.service';
import { removeAuthorPosts } from '../../store/posts';
import { requestPoll } from '../../store/sync/pollStore';
import { useWrite, type WriteState } from '../common/useWrite';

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
export function useUnblockMember(memberId: string, onUnblocked: () => void): WriteState {
  return useWrite({
    key: ['block', memberId],
    sendRequest: () => unblockMember(memberId),
    findResult: async () => ((await fetchIsMemberBlocked(memberId)) ? null : undefined),
    onSuccess() {
      requestPoll();
      onUnblocked();
      return queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
    },
  });
}
