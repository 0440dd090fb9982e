import { subMonths } from 'date-fns/subMonths';

import type { Database } from '../../server/src/infrastructure/database/connection';
import { AUTHORS, type SeedAuthor } from './authors';

/** Members who only like and report. No seed post has more likes than this. */
const READER_COUNT = 240;

const READERS: SeedAuthor[] = Array.from({ length: READER_COUNT }, (_, index) => ({
  email: `reader${index + 1}@example.edu`,
  displayName: `Reader ${index + 1}`,
  faculty: null,
}));

export interface SeedMembers {
  authorIds: Record<keyof typeof AUTHORS, string>;
  readerIds: string[];
}

/** Returns the ids in the order of `members`. An existing account keeps its id and profile. */
async function upsertMembers(database: Database, members: SeedAuthor[]): Promise<string[]> {
  // Earlier than any seed post.
  const createdAt = subMonths(new Date(), 4);
  const rows = await database
    .insertInto('users')
    .values(members.map((member) => ({ ...member, createdAt, rulesAcceptedAt: createdAt })))
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet(({ ref }) => ({ email: ref('excluded.email') })),
    )
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

export async function insertMembers(database: Database): Promise<SeedMembers> {
  const ids = await upsertMembers(database, Object.values(AUTHORS));
  const entries = Object.keys(AUTHORS).map((key, index) => [key, ids[index]]);
  return {
    authorIds: Object.fromEntries(entries),
    readerIds: await upsertMembers(database, READERS),
  };
}

/** Gives an unseeded database the moderator's test login, a role that signing in cannot grant. */
export async function insertModerator(database: Database): Promise<void> {
  await upsertMembers(database, [AUTHORS.moderator]);
}
