import type {
  MemberRecord,
  ModerationAction,
  ModerationActionType,
  User,
} from '@quadwire/contract';

interface SentAction {
  type: ModerationActionType;
  moderatorId: string;
  sentAtMs: number;
}

export function canModerate({ isModerator, suspension }: User): boolean {
  return isModerator && suspension === null;
}

/** Returns the latest action on the member's post with `postId`, or without it on the account. */
export function findLatestAction(
  member: MemberRecord,
  postId?: string,
): ModerationAction | undefined {
  return member.actions.find(({ post, deletedPost }) => !deletedPost && post?.id === postId);
}

/** True if `action` is the log entry of a request whose response was lost. */
export function isSentAction(
  action: ModerationAction | undefined,
  { type, moderatorId, sentAtMs }: SentAction,
): boolean {
  return (
    action?.type === type &&
    action.moderator?.id === moderatorId &&
    Date.parse(action.createdAt) >= sentAtMs
  );
}
