import { randomBytes } from 'node:crypto';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import * as limits from '../../src/features/sources/limits';
import { parseInSubprocess } from '../../src/features/sources/parse-in-subprocess';
import { parseSource } from '../../src/features/sources/parsing/parse-source';
import { createCalendar, createParseRequest } from './documents';

/** Has more occurrences than one message holds. */
const CALENDAR = createCalendar(
  ...['Choir', 'Chess'].map((title) => [
    `SUMMARY:${title}`,
    `DESCRIPTION:${title} practice`,
    'DTSTART:20270101T180000',
    'RRULE:FREQ=DAILY',
  ]),
  ['SUMMARY:Undated'],
);

beforeEach(() => {
  // The subprocess inherits these, and runs from source here.
  vi.spyOn(process, 'execArgv', 'get').mockReturnValue(['--import', 'tsx']);
});
afterEach(() => vi.restoreAllMocks());

test("returns the parser's whole result", async () => {
  const request = createParseRequest(CALENDAR);
  const result = await parseInSubprocess(request);
  expect(result.items).toHaveLength(120);
  expect(result).toEqual(parseSource(request));
});

test("rejects with the parser's message", async () => {
  await expect(parseInSubprocess(createParseRequest(''))).rejects.toThrow('document is empty');
});

test('names the limits if the parser is killed before it has read the document', async () => {
  vi.spyOn(limits, 'PARSE_TIMEOUT_MS', 'get').mockReturnValue(1);
  await expect(parseInSubprocess(createParseRequest(randomBytes(1_000_000)))).rejects.toThrow(
    'parser ended with SIGKILL; its limits are 0.001 s and 1024 MB',
  );
});
