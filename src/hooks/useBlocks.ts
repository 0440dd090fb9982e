import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { blockMember } from '../api/services/blocks.service';

/** Blocks the member with the given id and removes their posts from every list. */
export function useBlockMember(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: blockMember,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
    },
  });
}
