import type { Post } from '@quadwire/contract';
import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { refreshPost, usePost } from '../../store/posts';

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
