import type { Database } from '../../infrastructure/database/connection';
import { ApiError } from '../../infrastructure/http/api-error';
import { createSimilarityTest } from './name-skeletons';

/**
 * Throws `invalid_request` if `name` is similar to another member's verified name, or to a name of
 * `userId` that a moderator has reset.
 */
export async function assertNameAvailable(
  database: Database,
  userId: string,
  name: string,
): Promise<void> {
  const verifiedNames = database
    .selectFrom('users')
    .select('displayName as reservedName')
    .where('verifiedAt', 'is not', null)
    .where('id', '<>', userId);
  const resetNames = database
    .selectFrom('moderationActions')
    .select('detail as reservedName')
    .where('memberId', '=', userId)
    .where('type', '=', 'reset_name');
  const isSimilar = createSimilarityTest(name);

  for (const [query, kind, fieldMessage] of [
    [verifiedNames, 'verified', "That's too close to a verified account's name. Choose another."],
    [resetNames, 'reset', 'A moderator reset that name. Choose a different one.'],
  ] as const) {
    const rows = await query.execute();
    const match = rows.find(({ reservedName }) => reservedName !== null && isSimilar(reservedName));
    if (match === undefined) continue;
    throw new ApiError(
      'invalid_request',
      `displayName must not resemble the ${kind} name "${match.reservedName}", got "${name}"`,
      { fieldErrors: { displayName: fieldMessage } },
    );
  }
}
