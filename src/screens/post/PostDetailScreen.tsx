import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';
import { PostDetailContent } from '../../components/detail/PostDetailContent';
import { PostDetailPlaceholder } from '../../components/detail/PostDetailPlaceholder';
import { usePostDetail } from '../../hooks/detail/usePostDetail';
import type { RootStackScreenProps } from '../../types/navigation';

export function PostDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'PostDetail'>): ReactElement {
  const { post, error, isFetching, refetch } = usePostDetail(route.params.postId);
  return (
    <Screen hasBottomInset testID="post-detail">
      {post ? (
        <PostDetailContent key={post.id} post={post} />
      ) : (
        <>
          <StackHeader />
          <PostDetailPlaceholder
            error={error}
            isFetching={isFetching}
            onRetry={refetch}
            onLeave={navigation.goBack}
          />
        </>
      )}
    </Screen>
  );
}
