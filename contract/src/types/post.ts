import type { EventTime } from '../event-summary';
import type { Page } from './common';
import type { Author } from './user';

export const POST_CATEGORIES = ['news', 'event', 'extra'] as const;
export type PostCategory = (typeof POST_CATEGORIES)[number];

export const FEED_NAMES = ['home', ...POST_CATEGORIES] as const;
export type FeedName = 'home' | PostCategory;

/** `PUT` and `DELETE /posts/:id/like` */
export interface LikeState {
  likeCount: number;
  isLiked: boolean;
}

/** `PUT` and `DELETE /posts/:id/attendance` */
export interface AttendanceState {
  attendeeCount: number;
  isAttending: boolean;
}

/** An event's time and place before the latest change of each; null if it has not changed. */
export interface PreviousEvent {
  time: EventTime | null;
  location: string | null;
}

export interface Post extends LikeState, AttendanceState {
  id: string;
  /** Rises with each edit, cancellation and change of status. */
  version: number;
  title: string;
  body: string;
  category: PostCategory;
  status: 'visible' | 'hidden';
  /** The moderator's explanation; null if the post is visible or none was given. */
  hiddenReason: string | null;
  /** Hidden after reports, and not yet reviewed by a moderator. */
  isAutoHidden: boolean;
  author: Author;
  imagePath: string | null;
  imageWidth: number | null;
  imageHeight: number | null;
  /** Base64. */
  imageThumbhash: string | null;
  imageAltText: string | null;
  eventStart: string | null;
  eventEnd: string | null;
  eventLocation: string | null;
  previousEvent: PreviousEvent | null;
  /** Start and end are midnights in the community's time zone; the end is exclusive. */
  isAllDay: boolean;
  isCancelled: boolean;
  cancellationNote: string | null;
  /** An imported item's own page. */
  sourceUrl: string | null;
  isBookmarked: boolean;
  isReportedByViewer: boolean;
  createdAt: string;
  editedAt: string | null;
}

/** A page of any list of posts. */
export interface FeedPage extends Page<Post> {
  /** Server time of the first page of this scroll. */
  asOf: string;
}

export interface PostStub extends Pick<
  Post,
  'id' | 'version' | 'category' | 'createdAt' | 'eventStart' | 'eventEnd'
> {
  authorId: string;
}

export const IMAGE_SIZES = ['thumbnail', 'medium', 'full'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** `POST /media` */
export interface UploadResponse {
  imagePath: string;
}
