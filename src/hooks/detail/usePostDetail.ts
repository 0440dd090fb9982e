import type { Post, ReportInput } from '@quadwire/contract';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorReason } from '../../api/apiError';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { deletePost, reportPost } from '../../api/services/posts.service';
import {
  patchPost,
  refreshPost,
  removePost,
  trackPostAvailability,
  usePost,
} from '../../store/posts';

interface PostDetail {
  /** The stored post, shown while it is revalidated and when that fails. */
  post: Post | undefined;
  /** Set if the last request failed. Reason `not_found` means that the post is unavailable. */
  error: Error | null;
  isFetching: boolean;
  refetch: () => void;
}

/** Reads a post from the store, and reloads it on mount, foreground and reconnect. */
export function usePostDetail(postId: string): PostDetail {
  const post = usePost(postId);
  const { error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.post(postId),
    // The post goes into the store, so the query holds only the state of the request.
    queryFn: () => refreshPost(postId).then(() => null),
    gcTime: 0,
  });
  return { post, error, isFetching, refetch: () => void refetch() };
}

export function useDeletePost(postId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => trackPostAvailability(postId, deletePost(postId)),
    onSuccess: () => removePost(postId),
  });
}

export function useReportPost(postId: string): UseMutationResult<void, Error, ReportInput> {
  return useMutation({
    mutationFn: async (report) => {
      try {
        await trackPostAvailability(postId, reportPost(postId, report));
      } catch (error) {
        // An attempt that timed out, or another device, has already filed the report.
        if (!hasErrorReason(error, 'already_reported')) throw error;
      }
    },
    onSuccess: () => {
      patchPost(postId, { isReportedByViewer: true });
      // This report may be the one that hides the post.
      void queryClient.invalidateQueries({ queryKey: queryKeys.post(postId) });
    },
  });
}
