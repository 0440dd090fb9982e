import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/database';
import { createDatabase, createPool } from '../../src/infrastructure/database/connection';
import { bindParameters, prepareStatement } from '../../src/infrastructure/database/named-sql';

const NAMED_SQL = 'select $viewerId::text as "viewerId"';
const selectViewerId = prepareStatement('select-viewer-id', NAMED_SQL);

let temporaryDatabase;
let pool;
beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  pool = createPool(temporaryDatabase.url, () => {});
});
afterAll(async () => {
  await pool.end();
  await temporaryDatabase.drop();
});

test.each(['a', null])('binds %s on the pool and through Kysely', async (viewerId) => {
  expect(await selectViewerId(pool, { viewerId })).toEqual([{ viewerId }]);
  expect(await selectViewerId(createDatabase(pool), { viewerId })).toEqual([{ viewerId }]);
});

test('a misspelt parameter throws instead of binding null', async () => {
  const expectedMessage = 'values must have the SQL parameter "viewerId", got: viewerID';
  await expect(selectViewerId(pool, { viewerID: 'a' })).rejects.toThrow(expectedMessage);
  expect(() => bindParameters(NAMED_SQL, { viewerID: 'a' })).toThrow(expectedMessage);
});
