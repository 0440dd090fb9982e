import type { Post, PostInput } from '@quadwire/contract';

import type { Database } from '../../infrastructure/database/connection';
import { bindParameters } from '../../infrastructure/database/named-sql';
import type { NO_IMAGE } from '../media/image-attachment';
import type { StoredImage } from '../media/store-image';

/** Only an import sets `isAllDay` and `sourceUrl`. */
export type PostContent = PostInput & Partial<Pick<Post, 'isAllDay' | 'sourceUrl'>>;

export type NewPost = PostContent &
  (StoredImage | typeof NO_IMAGE) & {
    id: string;
    authorId: string;
    /** The database's current time if absent. */
    createdAt?: string;
  };

const COLUMNS_SQL = `id, author_id, title, body, category, event_start, event_end, event_location,
  image_path, image_width, image_height, image_thumbhash, image_alt_text, source_url`;

/** Inserts `$posts`, a result of `serializePosts`. A `where` and a `returning` clause may follow. */
export const INSERT_POSTS_SQL = `insert into posts (created_at, is_all_day, ${COLUMNS_SQL})
  select coalesce(created_at, now()), coalesce(is_all_day, false), ${COLUMNS_SQL}
  from json_populate_recordset(null::posts, $posts::json)`;

function convertToColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, '_$&').toLowerCase();
}

export function serializePosts(posts: NewPost[]): string {
  return JSON.stringify(
    posts.map((post) =>
      Object.fromEntries(
        Object.entries(post).map(([name, value]) => [convertToColumnName(name), value]),
      ),
    ),
  );
}

/** Inserts valid posts of any author. It checks no session or limit and announces nothing. */
export async function insertPosts(transaction: Database, posts: NewPost[]): Promise<void> {
  await bindParameters(INSERT_POSTS_SQL, { posts: serializePosts(posts) }).execute(transaction);
}
