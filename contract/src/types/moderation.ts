import type { Post } from './post';
import type { Author, User } from './user';

export const REPORT_REASONS = ['spam', 'offensive', 'false_info', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Last path segment of `POST /moderation/posts/:id/...`. */
export type PostDecision = 'hide' | 'restore' | 'dismiss';

/** A post's text at the time of a report. */
export interface ReportedVersion extends Pick<Post, 'title' | 'body' | 'eventLocation'> {
  reportedAt: string;
}

export interface ReportSummary {
  reportCount: number;
  reasonCounts: Record<ReportReason, number>;
  reportNotes: string[];
  /** Distinct reported texts that differ from the post's current text, oldest first. */
  reportedVersions: ReportedVersion[];
}

/**
 * Page item of `GET /moderation/reports` (open reports; automatically hidden posts first) and of
 * `GET /moderation/hidden` (reports since the post was last restored; edited posts first), and the
 * response of `GET /moderation/posts/:id`.
 */
export interface ModerationItem extends ReportSummary {
  post: Post;
  authorJoinedAt: string;
  /** The post is in `GET /moderation/reports`. */
  isReported: boolean;
  isAutoHidden: boolean;
  /** The author edited the post while it was hidden. Any decision clears the mark. */
  isEditedWhileHidden: boolean;
}

/** Page item of `GET /moderation/deleted`: a reported post that has since been deleted. */
export interface DeletedReportedPost extends ReportSummary {
  postId: string;
  author: Author;
  /** `author` is then a placeholder, which can still be suspended. */
  isAuthorDeleted: boolean;
  deletedAt: string;
}

/** The numbers of posts that await a moderator. */
export interface ReviewCounts {
  reportedPostCount: number;
  /** Hidden posts without open reports that were edited and await another look. */
  editedHiddenPostCount: number;
}

/** `GET /moderation/summary` */
export interface ModerationSummary extends ReviewCounts {
  /** Every other moderator, if there is any, is suspended. */
  isLastModerator: boolean;
}

export type ModerationActionType =
  | PostDecision
  | 'auto_hide'
  | 'reset_name'
  | 'suspend'
  | 'lift_suspension'
  | 'verify'
  | 'unverify'
  | 'auto_unverify'
  | 'operator_verify'
  | 'operator_unverify'
  | 'publish_notice'
  | 'announce_notice'
  | 'remove_notice'
  | 'auto_remove_notice'
  | 'grant_moderator'
  | 'revoke_moderator'
  | 'delete_post';

/** Page item of `GET /moderation/log`, newest first. */
export interface ModerationAction {
  id: string;
  type: ModerationActionType;
  /** Null for automatic actions, for the operator's commands, and once the account is deleted. */
  moderator: Author | null;
  /** The member acted on, or the post's author; null once the account is deleted. */
  member: Author | null;
  /** Null for actions on a member and once the post is deleted. */
  post: Pick<Post, 'id' | 'title'> | null;
  /** Replaces `post` once that is deleted. `title` is null after `REPORTED_TEXT_RETENTION_DAYS`. */
  deletedPost: { title: string | null; createdAt: string } | null;
  /** The moderator's reason; for `reset_name`, the previous display name. */
  detail: string | null;
  suspendedUntil: string | null;
  createdAt: string;
}

/**
 * `GET /moderation/members/:id`, `POST /moderation/members/:id/reset-name`, and `PUT` and
 * `DELETE /moderation/members/:id/suspension`.
 */
export interface MemberRecord extends Omit<User, 'email' | 'notifyEvents'> {
  /** Null for a deleted account. Its suspension applies if the address signs in again. */
  email: string | null;
  /** The most recent actions on the member and their posts, newest first. */
  actions: ModerationAction[];
}

/** `GET /moderation/members/:id/similar-names` */
export interface SimilarNames {
  /** At most 20. */
  members: (Author & Pick<User, 'email'>)[];
  totalCount: number;
}
