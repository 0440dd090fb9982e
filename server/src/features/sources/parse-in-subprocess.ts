import { fork } from 'node:child_process';
import { extname } from 'node:path';

import pLimit from 'p-limit';

import { MAX_PARSER_HEAP_MEGABYTES, PARSE_TIMEOUT_MS } from './limits';
import type { ParserMessage } from './parser-main';
import type { ParseRequest } from './parsing/parse-context';
import type { ParseResult } from './parsing/parse-source';
import type { SourceItem } from './source-item';

/** Beside this module, both as source and as an entry point of the build. */
const PARSER_URL = new URL(`parser-main${extname(import.meta.url)}`, import.meta.url);

const limitParsers = pLimit(1);

function runParser(request: ParseRequest, signal?: AbortSignal): Promise<ParseResult> {
  const items: SourceItem[] = [];
  const bodies = new Map<string, string>();

  /** Keeps one copy of the body that all occurrences of a series have. */
  function addItem(item: SourceItem): void {
    if (!bodies.has(item.body)) bodies.set(item.body, item.body);
    items.push({ ...item, body: bodies.get(item.body)! });
  }

  return new Promise((resolve, reject) => {
    const parser = fork(PARSER_URL, {
      execArgv: [...process.execArgv, `--max-old-space-size=${MAX_PARSER_HEAP_MEGABYTES}`],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: PARSE_TIMEOUT_MS,
      killSignal: 'SIGKILL',
      signal,
    });
    parser.on('message', (message: ParserMessage) => {
      if ('items' in message) message.items.forEach(addItem);
      else if ('errorMessage' in message) reject(new Error(message.errorMessage));
      else resolve(message.result.kind === 'page' ? message.result : { ...message.result, items });
    });
    parser.on('error', reject);
    parser.on('close', (exitCode, signalName) => {
      const limits = `${PARSE_TIMEOUT_MS / 1000} s and ${MAX_PARSER_HEAP_MEGABYTES} MB`;
      reject(new Error(`parser ended with ${signalName ?? exitCode}; its limits are ${limits}`));
    });
    // Sending fails only if the parser has ended, which 'close' reports with the cause.
    parser.send(request, () => {});
  });
}

/** Runs `parseSource` where it cannot block this process's requests or add to its memory. */
export function parseInSubprocess(
  request: ParseRequest,
  signal?: AbortSignal,
): Promise<ParseResult> {
  return limitParsers(runParser, request, signal);
}
