import type { Database, Tables } from '../../infrastructure/database/connection';
import { findNotifications } from '../notifications/activity';

export interface ExportSection {
  /** The tables whose rows about the member the section lists. */
  tables: (keyof Tables)[];
  selectRows(database: Database, userId: string): { execute(): Promise<object[]> };
}

const POST_COLUMNS = [
  'id',
  'title',
  'body',
  'category',
  'status',
  'hiddenReason',
  'imagePath',
  'imageAltText',
  'eventStart',
  'eventEnd',
  'eventLocation',
  'previousEvent',
  'cancelledAt',
  'cancellationNote',
  'likeCount',
  'attendeeCount',
  'createdAt',
  'editedAt',
] as const;

function createPostMarkSection(table: 'likes' | 'bookmarks' | 'attendances'): ExportSection {
  return {
    tables: [table],
    selectRows: (database, userId) =>
      database
        .selectFrom(table)
        .select(['postId', 'createdAt'])
        .where('userId', '=', userId)
        .orderBy('createdAt'),
  };
}

/**
 * The lists of the export, by field name. A table that references `users` needs a section here, or
 * an exclusion in server/test/users/export-coverage.test.ts.
 */
export const EXPORT_SECTIONS: Record<string, ExportSection> = {
  posts: {
    tables: ['posts', 'images'],
    selectRows: (database, userId) =>
      database
        .selectFrom('posts')
        .select(POST_COLUMNS)
        .where('authorId', '=', userId)
        .where('status', '<>', 'deleted')
        .orderBy('createdAt'),
  },
  likes: createPostMarkSection('likes'),
  bookmarks: createPostMarkSection('bookmarks'),
  attendances: createPostMarkSection('attendances'),
  reports: {
    tables: ['reports'],
    selectRows: (database, userId) =>
      database
        .selectFrom('reports')
        .select(['postId', 'reason', 'note', 'status', 'createdAt'])
        .where('reporterId', '=', userId)
        .orderBy('createdAt'),
  },
  blocks: {
    tables: ['blocks'],
    selectRows: (database, userId) =>
      database
        .selectFrom('blocks')
        .innerJoin('users', 'users.id', 'blockedId')
        .select(['id', 'displayName', 'blocks.createdAt as blockedAt'])
        .where('blockerId', '=', userId)
        .orderBy('blockedAt'),
  },
  sessions: {
    tables: ['sessions', 'pushTokens'],
    selectRows: (database, userId) =>
      database
        .selectFrom('sessions')
        .leftJoin('pushTokens', 'sessionId', 'sessions.id')
        .select(['createdAt', 'lastUsedAt', 'platform as pushPlatform', 'timeZone'])
        .where('sessions.userId', '=', userId)
        .orderBy('createdAt'),
  },
  notifications: {
    tables: ['notificationRecipients'],
    selectRows: (database, id) => ({
      execute: () => findNotifications(database, { id, isModerator: false }, null),
    }),
  },
  moderationActions: {
    tables: ['moderationActions'],
    selectRows: (database, userId) =>
      database
        .selectFrom('moderationActions')
        .select(['type', 'postId', 'deletedPostTitle', 'detail', 'suspendedUntil', 'createdAt'])
        .where('memberId', '=', userId)
        .orderBy('id'),
  },
};
