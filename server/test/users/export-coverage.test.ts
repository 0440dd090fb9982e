import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { EXPORT_SECTIONS } from '../../src/features/account/export-sections';
import { startTestServer } from '../support/test-server';

/** Tables that reference `users` and are not exported, each with its reason. */
const EXCLUSION_REASONS = {
  authorSearch: 'It is an index of the display name, which is exported.',
  sources: "A source's author is not a member.",
};

async function listUncoveredTables(database) {
  const { rows } = await sql`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass`.execute(database);
  const coveredTables = [
    ...Object.values(EXPORT_SECTIONS).flatMap(({ tables }) => tables),
    ...Object.keys(EXCLUSION_REASONS),
  ];
  return rows
    .map(({ name }) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()))
    .filter((name) => !coveredTables.includes(name));
}

test('every table that references users is in EXPORT_SECTIONS or EXCLUSION_REASONS', async () => {
  const { database, close } = await startTestServer();
  onTestFinished(close);
  expect(await listUncoveredTables(database)).toEqual([]);

  await sql`create table poll_votes (user_id uuid references users)`.execute(database);
  expect(await listUncoveredTables(database)).toEqual(['pollVotes']);
});
