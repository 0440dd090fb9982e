import type { Post } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePostAgain } from '../../hooks/detail/usePostAgain';
import { useSharePost } from '../../hooks/detail/usePostExport';
import { useEventState } from '../../hooks/feed/useEventState';
import { usePendingReview } from '../../hooks/moderation/usePendingReview';
import { usePostDecision } from '../../hooks/moderation/usePostDecision';
import { useIsBlocked, useUnblockMember } from '../../hooks/profile/useBlocks';
import { getDraftValues } from '../../store/draftStore';
import { markPostOpened } from '../../store/readingStore';
import { useCurrentUser } from '../../store/sessionStore';
import { requestPoll } from '../../store/sync/pollStore';
import { useTheme } from '../../theme';
import { listPostActions, type PostAction } from '../../utils/postActions';
import { hasContent } from '../../utils/postFormValues';
import { BlockDialog } from '../author/BlockDialog';
import { IconButton, StackHeader } from '../common';
import { OfflineBanner } from '../feed/OfflineBanner';
import { HideSheet } from '../moderation/HideSheet';
import { MemberSheet } from '../moderation/MemberSheet';
import { ReviewPanel } from '../moderation/ReviewPanel';
import { NoticeSheet } from '../notice/NoticeSheet';
import { CancelEventSheet } from './CancelEventSheet';
import { DeletePostDialog } from './DeletePostDialog';
import { PostActionBar } from './PostActionBar';
import { PostAgainDialog } from './PostAgainDialog';
import { PostArticle } from './PostArticle';
import { PostMenuSheet } from './PostMenuSheet';
import { ReportSheet } from './ReportSheet';

type ModalName = PostAction | 'menu';

/** A loaded post with its header, action bar, sheets and dialogs. */
export const PostDetailContent = memo(function PostDetailContent({
  post,
}: {
  post: Post;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const review = usePendingReview(post);
  const eventState = useEventState(post);
  // The review panel offers the decisions, with the reports that they close.
  const actions = listPostActions(post, viewer, useIsBlocked(post.author.id), eventState).filter(
    (action) => !review || (action !== 'hide' && action !== 'restore'),
  );
  const unblock = useUnblockMember(post.author);
  const { colors } = useTheme();
  const postAgain = usePostAgain(post);
  const share = useSharePost();
  const decision = usePostDecision(post.id);
  // Undefined until a modal is first opened. They then stay mounted, and keep what was typed.
  const [visibleModal, setVisibleModal] = useState<ModalName | null>();

  useEffect(() => markPostOpened(post.id), [post.id]);

  function getModalProps(name: ModalName): { isVisible: boolean; onClose: () => void } {
    return {
      isVisible: visibleModal === name,
      // A write can finish after another modal has opened, which must stay open.
      onClose: () => setVisibleModal((current) => (current === name ? null : current)),
    };
  }

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function startAction(action: PostAction): void {
    if (action === 'postAgain' && !hasContent(getDraftValues())) {
      setVisibleModal(null);
      return postAgain.mutate();
    }
    setVisibleModal(action === 'edit' || action === 'restore' ? null : action);
    // The dialog offers Cancel first if anyone is going, which the last poll may predate.
    if (action === 'delete' && actions.includes('cancel')) requestPoll();
    if (action === 'unblock') void unblock.startWrite();
    if (action === 'edit') navigation.navigate('EditPost', { postId: post.id });
    if (action === 'restore') void decision.startWrite({ post, decision: 'restore' });
  }

  return (
    <>
      <StackHeader
        actions={
          <>
            {postAgain.isPending && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.textTertiary} />
            )}
            {post.status === 'visible' && (
              <IconButton
                icon={ExportIcon}
                label={t('post.share')}
                onPress={() => share.mutate(post)}
              />
            )}
            <IconButton
              icon={DotsThreeIcon}
              weight="bold"
              label={t('post.menu')}
              onPress={() => setVisibleModal('menu')}
            />
          </>
        }
      />
      <OfflineBanner />
      <PostArticle
        post={post}
        header={review && <ReviewPanel item={review} onHide={() => startAction('hide')} />}
      />
      <PostActionBar post={post} actions={actions} onAction={startAction} />
      {visibleModal !== undefined && (
        <>
          <PostMenuSheet
            {...getModalProps('menu')}
            authorName={post.author.displayName}
            actions={actions}
            onAction={startAction}
          />
          <PostAgainDialog {...getModalProps('postAgain')} onConfirm={postAgain.mutate} />
          <ReportSheet {...getModalProps('report')} post={post} />
          <DeletePostDialog
            {...getModalProps('delete')}
            post={post}
            onDeleted={closeScreen}
            onCancelEvent={
              actions.includes('cancel') ? (): void => startAction('cancel') : undefined
            }
          />
          <CancelEventSheet {...getModalProps('cancel')} post={post} />
          <BlockDialog {...getModalProps('block')} author={post.author} onBlocked={closeScreen} />
        </>
      )}
      {visibleModal !== undefined && viewer.isModerator && (
        <>
          <HideSheet {...getModalProps('hide')} post={post} reportCount={review?.reportCount} />
          <NoticeSheet {...getModalProps('notice')} post={post} />
          <MemberSheet {...getModalProps('member')} memberId={post.author.id} />
        </>
      )}
    </>
  );
});
