import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { isPostReadable } from '../posts/post-sql';
import { getUser } from '../users/select-user';
import { serializeUser } from '../users/user-json';
import { EXPORT_SECTIONS } from './export-sections';

interface ExportRow {
  postId?: string | null;
  postTitle?: string | null;
}

/** Sets `postTitle` on each row that has `postId`. It is null if the post is deleted or hidden. */
async function addPostTitles(database: Database, userId: string, rows: ExportRow[]): Promise<void> {
  const postRows = rows.filter((row) => 'postId' in row);
  const posts = await database
    .selectFrom('posts')
    .select(['id', 'title'])
    .where(sql<boolean>`id = any(${postRows.map(({ postId }) => postId)})`)
    .where(isPostReadable({ id: userId, isModerator: false }))
    .execute();
  const titlesById = new Map<ExportRow['postId'], string>(
    posts.map(({ id, title }) => [id, title]),
  );
  for (const row of postRows) row.postTitle = titlesById.get(row.postId) ?? null;
}

/**
 * Returns what is stored about a member except the image files, ready for `JSON.stringify`. It holds
 * no credential, and nothing that identifies a moderator, a reporter or a member who blocked them.
 */
export async function exportAccount({ database }: Services, userId: string): Promise<object> {
  const user = await getUser(database, userId);
  const sections: Record<string, ExportRow[]> = {};
  for (const [name, { selectRows }] of Object.entries(EXPORT_SECTIONS)) {
    sections[name] = await selectRows(database, userId).execute();
  }
  await addPostTitles(database, userId, Object.values(sections).flat());
  return {
    exportedAt: new Date(),
    user: { ...serializeUser(user), rulesAcceptedAt: user.rulesAcceptedAt },
    ...sections,
    imageNotice: 'This file holds no photos. They are in the ZIP export.',
  };
}
