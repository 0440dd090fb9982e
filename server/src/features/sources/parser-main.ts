// The entry of the subprocess that `parseInSubprocess` starts.

import { constants, getPriority, setPriority } from 'node:os';

import { describeError } from '../../infrastructure/operations/describe-error';
import { processInBatches } from './importing/batches';
import type { ParseRequest } from './parsing/parse-context';
import { parseSource, type ParseResult } from './parsing/parse-source';
import type { SourceItem } from './source-item';

/** Batches of items, then the result without them. One large message would stall the server. */
export type ParserMessage =
  { items: SourceItem[] } | { result: ParseResult } | { errorMessage: string };

function sendMessage(message: ParserMessage): Promise<unknown> {
  return new Promise((resolve) => process.send!(message, resolve));
}

async function sendResult(result: ParseResult): Promise<unknown> {
  if (result.kind === 'page') return sendMessage({ result });
  await processInBatches(result.items, (items) => sendMessage({ items }));
  return sendMessage({ result: { ...result, items: [] } });
}

process.once('message', async (request: ParseRequest) => {
  // On a busy host, requests get the CPU first.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  try {
    await sendResult(parseSource(request));
  } catch (error) {
    await sendMessage({ errorMessage: describeError(error) });
  }
});
