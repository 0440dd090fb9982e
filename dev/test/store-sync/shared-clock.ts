import pg from 'pg';
import { vi } from 'vitest';

import { createTemporaryDatabase } from '../../database';

/** Creates a database whose clock, like this process's, moves only with `advanceClock`. */
export async function createDatabaseWithClock() {
  const database = await createTemporaryDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(`
    create unlogged table test_clock as select now() as time;
    create function public.now() returns timestamptz stable return (table test_clock);
    create function public.clock_timestamp() returns timestamptz return (table test_clock);
    alter database ${database.name} set search_path = public, pg_catalog`);
  vi.useFakeTimers({ toFake: ['Date'] });

  return {
    url: database.url,
    async advanceClock(durationSeconds) {
      vi.setSystemTime(Date.now() + durationSeconds * 1000);
      await client.query('update test_clock set time = $1', [new Date()]);
    },
    async drop() {
      vi.useRealTimers();
      await client.end();
      await database.drop();
    },
  };
}
