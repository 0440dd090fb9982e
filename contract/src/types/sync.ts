import type { ReviewCounts } from './moderation';
import type { CampusNotice } from './notice';
import type { Post, PostStub } from './post';
import type { Author } from './user';

/** The fields of a post that change without a new `version`, apart from its author. */
export type PostEngagement = Pick<
  Post,
  | 'id'
  | 'likeCount'
  | 'attendeeCount'
  | 'isLiked'
  | 'isAttending'
  | 'isBookmarked'
  | 'isReportedByViewer'
>;

/** `POST /posts/changes`. Each entry is a current state, so applying it twice is harmless. */
export interface PostChanges {
  posts: Post[];
  engagements: PostEngagement[];
  authors: Author[];
  /** Posts that the caller may not read. Hidden and deleted ones look the same. */
  removedPostIds: string[];
}

export interface PolledChanges extends PostChanges {
  /** Those of `posts` that were published, restored or marked by the caller. */
  addedPostIds: string[];
}

/** The values that every poll reports. They must stay small: an empty poll is under 1 KB. */
export interface PollStatus {
  isSuspended: boolean;
  notice: CampusNotice | null;
  /** Null unless the caller can moderate. */
  reviewCounts: ReviewCounts | null;
  unreadNotificationCount: number;
}

/** `GET /posts/recent` */
export interface RecentPosts {
  /**
   * Other members' listed posts, newest first: those committed after `position`, or those created
   * after `since` if `changes` is null.
   */
  items: PostStub[];
  /** For each category, the newest post that did not fit in `items`. */
  overflow: PostStub[];
  /** Null if the changes since `position` cannot be listed. Check stored posts by id instead. */
  changes: PolledChanges | null;
  /** Present if `changes` is null, which it is after any block or unblock. */
  blockedMemberIds?: string[];
  status: PollStatus;
  /** The `position` of the next request. */
  position: string;
  asOf: string;
}
