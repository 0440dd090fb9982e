import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { blockMember, unblockMember } from '../../api/services/blocks.service';
import { invalidatePostLists, removeAuthorPosts } from '../../store/posts';

/** Blocks the member with the given id and removes their posts from every list. */
export function useBlockMember(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: blockMember,
    onSuccess: (_, userId) => {
      removeAuthorPosts(userId);
      void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
    },
  });
}

/** Unblocks the member with the given id. It stays pending until the block list is reloaded. */
export function useUnblockMember(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: unblockMember,
    onSuccess: () => {
      invalidatePostLists();
      return queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
    },
  });
}
