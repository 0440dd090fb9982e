import type { SimilarNames } from '@quadwire/contract';
import { sql, type NotNull } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import { createSimilarityTest } from '../users/name-skeletons';
import { selectUser } from '../users/select-user';

const MAX_LISTED_COUNT = 20;
/** Other requests run between two batches. */
const BATCH_SIZE = 1000;

/**
 * Lists the other members whose names resemble that of `memberId`. Verification is rare, so this
 * scans every name, and no stored skeleton can be outdated by a newer Unicode table.
 */
export async function findSimilarNames(
  database: Database,
  memberId: string,
): Promise<SimilarNames> {
  const { displayName } = (await selectUser(database, memberId).executeTakeFirst()) ?? {};
  if (!displayName) throw createNotFoundError('member', memberId);
  const isSimilar = createSimilarityTest(displayName);
  const firstBatch = database
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'faculty'])
    .select(sql<boolean>`verified_at is not null`.as('isVerified'))
    .where('id', '<>', memberId)
    .where('displayName', 'is not', null)
    .$narrowType<{ displayName: NotNull }>()
    .orderBy('id')
    .limit(BATCH_SIZE);

  const members: SimilarNames['members'] = [];
  let rows = await firstBatch.execute();
  while (rows.length > 0) {
    members.push(...rows.filter((row) => isSimilar(row.displayName)));
    rows = await firstBatch.where('id', '>', rows.at(-1)!.id).execute();
  }
  return { members: members.slice(0, MAX_LISTED_COUNT), totalCount: members.length };
}
