import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, beforeAll, vi } from 'vitest';

import { startSourceServer } from '../../../dev/source-server';
import { addSource } from '../../src/features/sources/add-source';
import * as databaseTime from '../../src/features/sources/database-time';
import { findSource } from '../../src/features/sources/list-sources';
import * as subprocess from '../../src/features/sources/parse-in-subprocess';
import { parseSource } from '../../src/features/sources/parsing/parse-source';
import { syncSource } from '../../src/features/sources/sync-source';
import { startTestServer } from '../support/test-server';

export const HOUR_MS = 3_600_000;
const START_MS = Math.floor(Date.now() / 1000) * 1000;

/** Returns the time `hours` after the start of the test file. */
export function getTime(hours) {
  return new Date(START_MS + hours * HOUR_MS);
}

export function formatCalendarTime(hours) {
  return getTime(hours)
    .toISOString()
    .replace(/[-:]|\.000/g, '');
}

/** Returns the lines of an event that starts in `hours`, with `title` as its UID. */
export function createEvent(title, hours, ...lines) {
  return [`UID:${title}`, `SUMMARY:${title}`, `DTSTART:${formatCalendarTime(hours)}`, ...lines];
}

/** Runs the same parser without starting a process for each import. */
export function mockParserProcess() {
  vi.spyOn(subprocess, 'parseInSubprocess').mockImplementation(async (request) =>
    parseSource(request),
  );
}

/** Starts the server and a site for the file's tests. */
export function setUpSources(environment = {}) {
  const context = {
    /** Adds a source that serves `document`, and returns functions that act on it. */
    async addTestSource(document, input = {}) {
      const { services, database } = context.testServer;
      const path = `/${randomUUID()}`;
      const sourceInput = {
        url: context.site.url + path,
        name: `Site ${path.slice(1, 9)}`,
        ...input,
      };
      context.site.responses.set(path, document);
      const { sourceId, ...firstResult } = await addSource(services, sourceInput);
      const { authorId } = await findSource(database, sourceId);
      return {
        ...sourceInput,
        id: sourceId,
        path,
        authorId,
        firstResult,
        async syncDocument(nextDocument = context.site.responses.get(path)) {
          context.site.responses.set(path, nextDocument);
          return syncSource(services, await findSource(database, sourceId));
        },
        syncAtTime(time) {
          vi.spyOn(databaseTime, 'getDatabaseTime').mockResolvedValueOnce(time);
          return this.syncDocument();
        },
        /** Lists by title and start. `xmin` changes with any write to a row. */
        listPosts() {
          return database
            .selectFrom('posts')
            .selectAll()
            .select([sql`xmin`.as('xmin'), sql`cancelled_at is not null`.as('isCancelled')])
            .where('authorId', '=', authorId)
            .orderBy('title')
            .orderBy('eventStart')
            .execute();
        },
      };
    },
  };
  beforeAll(async () => {
    mockParserProcess();
    context.site = await startSourceServer();
    context.testServer = await startTestServer({
      environment: { COMMUNITY_TIME_ZONE: 'Europe/Berlin', ...environment },
    });
  });
  afterAll(() => Promise.all([context.testServer.close(), context.site.close()]));
  return context;
}
