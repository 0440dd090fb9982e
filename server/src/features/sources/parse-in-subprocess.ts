import { fork } from 'node:child_process';
import { extname } from 'node:path';

import pLimit from 'p-limit';

import { MAX_PARSER_HEAP_MEGABYTES, PARSE_TIMEOUT_MS } from './limits';
import type { ParserResponse } from './parser-main';
import type { ParseRequest } from './parsing/parse-context';
import type { ParseResult } from './parsing/parse-source';

/** Beside this module, both as source and as an entry point of the build. */
const PARSER_URL = new URL(`parser-main${extname(import.meta.url)}`, import.meta.url);

const limitParsers = pLimit(1);

function runParser(request: ParseRequest, signal?: AbortSignal): Promise<ParseResult> {
  return new Promise((resolve, reject) => {
    const parser = fork(PARSER_URL, {
      execArgv: [...process.execArgv, `--max-old-space-size=${MAX_PARSER_HEAP_MEGABYTES}`],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: PARSE_TIMEOUT_MS,
      killSignal: 'SIGKILL',
      signal,
    });
    parser.on('message', (response: ParserResponse) =>
      'result' in response ? resolve(response.result) : reject(new Error(response.errorMessage)),
    );
    parser.on('error', reject);
    parser.on('close', (exitCode, signalName) => {
      const limits = `${PARSE_TIMEOUT_MS} ms and ${MAX_PARSER_HEAP_MEGABYTES} MB`;
      reject(new Error(`parser ended with ${signalName ?? exitCode}; its limits are ${limits}`));
    });
    parser.send(request);
  });
}

/** Runs `parseSource` where it cannot block this process's requests or add to its memory. */
export function parseInSubprocess(
  request: ParseRequest,
  signal?: AbortSignal,
): Promise<ParseResult> {
  return limitParsers(runParser, request, signal);
}
