import type { Services } from '../../infrastructure/services';
import { processInBatches } from './importing/batches';
import { withdrawItem } from './importing/write-items';

/**
 * Stops a source's imports, also one in progress, and erases its address. It can be repeated, as to
 * delete the posts later. Returns the number of deleted posts.
 */
export async function removeSource(
  services: Services,
  sourceId: number,
  { shouldDeletePosts }: { shouldDeletePosts: boolean },
): Promise<number> {
  const { database } = services;
  const { authorId } = await database
    .updateTable('sources')
    .set({ url: null, document: null, documentMetadata: null, fetchedAt: null })
    .set({ lastSuccessAt: null, lastErrorAt: null, lastError: null })
    .where('id', '=', sourceId)
    .returning('authorId')
    .executeTakeFirstOrThrow(() => new Error(`no source has the id ${sourceId}; see list-sources`));
  if (!shouldDeletePosts) return 0;

  const posts = await database
    .selectFrom('posts')
    .select('id as postId')
    .where('authorId', '=', authorId)
    .where('status', '<>', 'deleted')
    .execute();
  await processInBatches(posts, (batch) =>
    database.transaction().execute(async (transaction) => {
      for (const post of batch) await withdrawItem(transaction, services, post);
    }),
  );
  return posts.length;
}
