// The entry of the subprocess that `parseInSubprocess` starts.

import { constants, getPriority, setPriority } from 'node:os';

import { describeError } from '../../infrastructure/operations/describe-error';
import type { ParseRequest } from './parsing/parse-context';
import { parseSource, type ParseResult } from './parsing/parse-source';

export type ParserResponse = { result: ParseResult } | { errorMessage: string };

function createResponse(request: ParseRequest): ParserResponse {
  try {
    return { result: parseSource(request) };
  } catch (error) {
    return { errorMessage: describeError(error) };
  }
}

process.once('message', (request: ParseRequest) => {
  // On a busy host, requests get the CPU first.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  process.send!(createResponse(request));
});
