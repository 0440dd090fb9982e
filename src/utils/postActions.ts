import type { EventState, Post, User } from '@quadwire/contract';

import { canModerate } from './moderationActions';

/** `reported` is the disabled form of `report`. */
export type PostAction =
  | 'edit'
  | 'postAgain'
  | 'cancel'
  | 'delete'
  | 'report'
  | 'reported'
  | 'block'
  | 'unblock'
  | 'hide'
  | 'restore'
  | 'notice'
  | 'member';

/** Returns what `viewer` can do to `post` besides liking, bookmarking and sharing it. */
export function listPostActions(
  post: Post,
  viewer: User,
  isAuthorBlocked: boolean,
  eventState: EventState | null,
): PostAction[] {
  const isVisible = post.status === 'visible';
  const actions: PostAction[] = [];
  if (canModerate(viewer)) actions.push(isVisible ? 'hide' : 'restore');
  if (canModerate(viewer) && isVisible) actions.push('notice');
  if (post.author.id === viewer.id) {
    actions.push('edit');
    if (isVisible && post.category === 'event') actions.push('postAgain');
    if (eventState !== null && eventState !== 'past' && !post.isCancelled) actions.push('cancel');
    return [...actions, 'delete'];
  }
  if (canModerate(viewer)) actions.push('member');
  if (isVisible) actions.push(post.isReportedByViewer ? 'reported' : 'report');
  return [...actions, isAuthorBlocked ? 'unblock' : 'block'];
}
