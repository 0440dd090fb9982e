import type { DeletedReportedPost, ModerationItem, Post } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { PostRow } from '../posts/lock-post';
import { selectPostJson } from '../posts/post-sql';
import { ERASED_REPORT_TEXT } from './close-reports';
import { summarizeReports, type ReportRow } from './report-summary';
import { IS_REPORTED_SQL } from './review-sql';

export interface QueueEntry extends Pick<
  PostRow,
  'isAutoHidden' | 'isEditedWhileHidden' | 'deletedAt'
> {
  post: Post;
  isReported: boolean;
  authorJoinedAt: Date;
  authorDeletedAt: Date | null;
  /** The reports that are open, or are the reason why the post is hidden. */
  reports: ReportRow[];
}

/** Returns the entries in the order of `postIds`, without those that no longer have a row. */
export async function loadQueueEntries(
  database: Database,
  moderatorId: string,
  postIds: string[],
): Promise<QueueEntry[]> {
  const rows = await database
    .selectFrom('posts')
    .innerJoin('users as authors', 'authors.id', 'authorId')
    .select(['isAutoHidden', 'isEditedWhileHidden', 'posts.deletedAt'])
    .select(['authors.createdAt as authorJoinedAt', 'authors.deletedAt as authorDeletedAt'])
    .select(sql.raw<boolean>(IS_REPORTED_SQL).as('isReported'))
    .select(selectPostJson(moderatorId).as('post'))
    .where(sql<boolean>`posts.id = any(${postIds})`)
    .orderBy(sql`array_position(${postIds}::uuid[], posts.id)`)
    .execute();
  const reports = await database
    .selectFrom('reports')
    .selectAll()
    .where(sql<boolean>`post_id = any(${postIds})`)
    .where('reportedTitle', '<>', ERASED_REPORT_TEXT.reportedTitle)
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    reports: reports.filter(({ postId }) => postId === row.post.id),
  }));
}

export function createModerationItem(entry: QueueEntry): ModerationItem {
  return {
    post: entry.post,
    authorJoinedAt: entry.authorJoinedAt.toISOString(),
    isReported: entry.isReported,
    isAutoHidden: entry.isAutoHidden,
    isEditedWhileHidden: entry.isEditedWhileHidden,
    ...summarizeReports(entry.reports, entry.post),
  };
}

export function createDeletedItem(entry: QueueEntry): DeletedReportedPost {
  return {
    postId: entry.post.id,
    author: entry.post.author,
    isAuthorDeleted: entry.authorDeletedAt !== null,
    deletedAt: (entry.deletedAt as Date).toISOString(),
    ...summarizeReports(entry.reports, null),
  };
}
