import type {
  DeletedReportedPost,
  ModerationItem,
  ModerationSummary,
  Page,
  PageQuery,
  Post,
} from '@quadwire/contract';
import { sql, type RawBuilder } from 'kysely';

import type { ReportStatus } from '../../infrastructure/database/tables/moderation';
import { createCursorCodec, createPage } from '../../infrastructure/http/cursor';
import type { Services } from '../../infrastructure/services';
import type { PostRow } from '../posts/lock-post';
import { selectPostJson } from '../posts/post-sql';
import { summarizeReports, type ReportRow } from './report-summary';

interface Queue {
  filter: RawBuilder<boolean>;
  /** Numbers that order the queue, descending. */
  sortKey: RawBuilder<unknown>;
  /** The reports shown with each post. */
  reportStatuses: ReportStatus[];
}

const QUEUES = {
  reports: {
    filter: sql`report_count > 0 and status <> 'deleted' or status = 'hidden' and is_auto_hidden`,
    sortKey: sql`is_auto_hidden::integer, report_count, extract(epoch from created_at)`,
    reportStatuses: ['open'],
  },
  hidden: {
    filter: sql`status = 'hidden'`,
    sortKey: sql`is_edited_while_hidden::integer, extract(epoch from hidden_at)`,
    reportStatuses: ['open', 'actioned'],
  },
  deleted: {
    filter: sql`status = 'deleted' and exists (
      select from reports where post_id = posts.id and reports.status <> 'dismissed')`,
    sortKey: sql`extract(epoch from deleted_at)`,
    reportStatuses: ['open', 'actioned'],
  },
} satisfies Record<string, Queue>;

interface QueueEntry extends Pick<PostRow, 'isAutoHidden' | 'isEditedWhileHidden' | 'deletedAt'> {
  post: Post;
  reports: ReportRow[];
}

async function listQueueEntries<Item>(
  { config, database }: Services,
  moderatorId: string,
  queueName: keyof typeof QUEUES,
  { cursor, limit }: PageQuery,
  createItem: (entry: QueueEntry) => Item,
): Promise<Page<Item>> {
  const queue: Queue = QUEUES[queueName];
  const codec = createCursorCodec<[sortKey: string, postId: string]>(config.authSecret, [
    'moderation',
    queueName,
    moderatorId,
  ]);
  const position = codec.decodeCursor(cursor);
  const sortKey = sql`array[${queue.sortKey}]::numeric[]`;

  let query = database
    .selectFrom('posts')
    .select(['id', 'isAutoHidden', 'isEditedWhileHidden', 'deletedAt'])
    .select([selectPostJson(moderatorId).as('post'), sql<string>`${sortKey}::text`.as('sortKey')])
    .where(sql<boolean>`(${queue.filter})`)
    .orderBy(sortKey, 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (position) query = query.where(sql<boolean>`(${sortKey}, id) < (${sql.join(position)})`);
  const page = createPage(await query.execute(), limit, codec, (row): [string, string] => [
    row.sortKey,
    row.id,
  ]);

  const reports = await database
    .selectFrom('reports')
    .selectAll()
    .where('postId', '=', sql<string>`any(${page.items.map(({ id }) => id)})`)
    .where('status', 'in', queue.reportStatuses)
    .orderBy('createdAt')
    .execute();
  return {
    ...page,
    items: page.items.map((row) =>
      createItem({ ...row, reports: reports.filter(({ postId }) => postId === row.id) }),
    ),
  };
}

export function listModerationItems(
  services: Services,
  moderatorId: string,
  queueName: 'reports' | 'hidden',
  query: PageQuery,
): Promise<Page<ModerationItem>> {
  return listQueueEntries(services, moderatorId, queueName, query, (entry) => ({
    post: entry.post,
    isAutoHidden: entry.isAutoHidden,
    isEditedWhileHidden: entry.isEditedWhileHidden,
    ...summarizeReports(entry.reports, entry.post),
  }));
}

export function listDeletedReportedPosts(
  services: Services,
  moderatorId: string,
  query: PageQuery,
): Promise<Page<DeletedReportedPost>> {
  return listQueueEntries(services, moderatorId, 'deleted', query, (entry) => ({
    postId: entry.post.id,
    author: entry.post.author,
    deletedAt: (entry.deletedAt as Date).toISOString(),
    ...summarizeReports(entry.reports, null),
  }));
}

export function countWaitingPosts({
  database,
}: Services): Promise<Omit<ModerationSummary, 'isLastModerator'>> {
  const countPosts = (filter: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*)::integer from posts where ${filter})`;
  const { reports, hidden } = QUEUES;
  return database
    .selectNoFrom([
      countPosts(reports.filter).as('reportedPostCount'),
      countPosts(sql`${hidden.filter} and is_edited_while_hidden and not (${reports.filter})`).as(
        'editedHiddenPostCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}
