import type { Post, User } from '@quadwire/contract';

/** `reported` is the disabled form of `report`. */
export type PostAction =
  'edit' | 'delete' | 'report' | 'reported' | 'block' | 'hide' | 'restore' | 'member';

/** Returns what `viewer` can do to `post` besides liking, bookmarking and sharing it. */
export function listPostActions(post: Post, viewer: User): PostAction[] {
  const isVisible = post.status === 'visible';
  const actions: PostAction[] = [];
  if (viewer.isModerator) actions.push(isVisible ? 'hide' : 'restore');
  if (post.author.id === viewer.id) return [...actions, 'edit', 'delete'];
  if (viewer.isModerator) actions.push('member');
  if (isVisible) actions.push(post.isReportedByViewer ? 'reported' : 'report');
  return [...actions, 'block'];
}
