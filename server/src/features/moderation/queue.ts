import type { ModerationItem, ModerationSummary, Page, PageQuery } from '@quadwire/contract';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import { createCursorCodec, createPage } from '../../infrastructure/http/cursor';
import type { Services } from '../../infrastructure/services';
import { isLastModerator } from './moderators';
import {
  createDeletedItem,
  createModerationItem,
  loadQueueEntries,
  type QueueEntry,
} from './queue-entries';
import { getReviewCounts } from './review-counts';
import { IS_REPORTED_SQL } from './review-sql';

interface Queue {
  filter: RawBuilder<boolean>;
  /** Numbers that order the queue, descending. */
  sortKey: RawBuilder<unknown>;
  createItem: (entry: QueueEntry) => object;
}

const QUEUES = {
  reports: {
    filter: sql.raw(IS_REPORTED_SQL),
    sortKey: sql`is_auto_hidden::integer, report_count, extract(epoch from created_at)`,
    createItem: createModerationItem,
  },
  hidden: {
    filter: sql`status = 'hidden'`,
    sortKey: sql`is_edited_while_hidden::integer, extract(epoch from hidden_at)`,
    createItem: createModerationItem,
  },
  deleted: {
    filter: sql`status = 'deleted' and exists (
      select from reports where post_id = posts.id and reported_title <> '')`,
    sortKey: sql`extract(epoch from deleted_at)`,
    createItem: createDeletedItem,
  },
} satisfies Record<string, Queue>;

export async function listQueueItems(
  { config, database }: Services,
  moderatorId: string,
  queueName: keyof typeof QUEUES,
  { cursor, limit }: PageQuery,
): Promise<Page<object>> {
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
    .select(['id', sql<string>`${sortKey}::text`.as('sortKey')])
    .where(queue.filter)
    .orderBy(sortKey, 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (position) query = query.where(sql<boolean>`(${sortKey}, id) < (${sql.join(position)})`);
  const page = createPage(await query.execute(), limit, codec, (row): [string, string] => [
    row.sortKey,
    row.id,
  ]);

  const postIds = page.items.map(({ id }) => id);
  const entries = await loadQueueEntries(database, moderatorId, postIds);
  // A post can be deleted between the two reads.
  const currentEntries = entries.filter(({ deletedAt }) => queueName === 'deleted' || !deletedAt);
  return { ...page, items: currentEntries.map(queue.createItem) };
}

export async function getModerationItem(
  database: Database,
  moderatorId: string,
  postId: string,
): Promise<ModerationItem> {
  const [entry] = await loadQueueEntries(database, moderatorId, [postId]);
  if (entry === undefined || entry.deletedAt) throw createNotFoundError('post', postId);
  return createModerationItem(entry);
}

export async function getModerationSummary(
  database: Database,
  moderatorId: string,
): Promise<ModerationSummary> {
  const counts = await getReviewCounts(database);
  return { ...counts, isLastModerator: await isLastModerator(database, moderatorId) };
}
