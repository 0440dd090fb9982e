import { expect, onTestFinished, test } from 'vitest';

import { getDatabaseUrl } from '../../../dev/database';
import { createPool } from '../../src/infrastructure/database/connection';
import { isDatabaseUnavailable } from '../../src/infrastructure/database/errors';
import { startFaultProxy } from '../support/fault-proxy';

test('a query on a silent connection fails as an outage, and the connection is replaced', async () => {
  const proxy = await startFaultProxy(getDatabaseUrl('postgres'));
  const pool = createPool(proxy.url, () => {}, { databasePoolSize: 1, statementTimeoutMs: 1000 });
  onTestFinished(() => pool.end().then(proxy.close));
  await pool.query('select');

  proxy.silenceConnections();

  await expect(pool.query('select')).rejects.toSatisfy(isDatabaseUnavailable);
  expect((await pool.query('select')).rowCount).toBe(1);
});
