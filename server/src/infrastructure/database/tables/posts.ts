import type { Post, PostCategory, PreviousEvent } from '@quadwire/contract';
import type { ColumnType, Generated } from 'kysely';

type WritableTime = Date | string | null;
type EventTime = ColumnType<Date | null, WritableTime, WritableTime>;

interface PostMarkTable {
  postId: string;
  userId: string;
  createdAt: Generated<Date>;
}

export interface PostTables {
  posts: {
    id: Generated<string>;
    authorId: string;
    title: string;
    body: string;
    category: PostCategory;
    status: Generated<Post['status'] | 'deleted'>;
    imagePath: string | null;
    imageWidth: number | null;
    imageHeight: number | null;
    imageThumbhash: string | null;
    imageAltText: string | null;
    eventStart: EventTime;
    eventEnd: EventTime;
    eventLocation: string | null;
    previousEvent: PreviousEvent | null;
    isAllDay: Generated<boolean>;
    cancelledAt: Date | null;
    cancellationNote: string | null;
    sourceUrl: string | null;
    /** Raised by a trigger on each edit, cancellation and change of status. */
    version: Generated<number>;
    /** Maintained by a trigger on `attendances`. */
    attendeeCount: Generated<number>;
    /** Maintained by a trigger on `likes`. */
    likeCount: Generated<number>;
    reportCount: Generated<number>;
    hiddenAt: Date | null;
    hiddenReason: string | null;
    isAutoHidden: Generated<boolean>;
    isEditedWhileHidden: Generated<boolean>;
    createdAt: Generated<Date>;
    editedAt: Date | null;
    deletedAt: Date | null;
  };
  likes: PostMarkTable;
  bookmarks: PostMarkTable;
  attendances: PostMarkTable;
}
