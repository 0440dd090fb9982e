import { LogController } from 'fastify';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { destination, pino, stdTimeFunctions, type DestinationStream } from 'pino';

const REDACTED_TEXT = '[redacted]';
/** E-mail addresses, sign-in and backup codes, and strings as long as a session or push token. */
const SENSITIVE_TEXT_PATTERN =
  /[^\s<>"(]{1,254}@[^\s<>")]+|\b\d{6}\b|\b(?:[A-Z]{4}-?){4}\b|[\w-]{43,}/g;
/** PostgreSQL quotes a rejected value after a colon, or after the word `value`. */
const QUOTED_VALUE_PATTERN = /(?<=: |value )".*"/s;

interface LoggedError {
  type: string;
  message: string;
  code?: string;
  stack?: string[];
  cause?: LoggedError;
}

function redactText(text: unknown): string {
  return String(text).replace(SENSITIVE_TEXT_PATTERN, REDACTED_TEXT);
}

/** Copies an allowlist of fields: pg and nodemailer attach rows and recipients to their errors. */
function serializeLoggedError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: redactText(Object(error).message ?? error) };
  }
  const isDatabaseError = error instanceof pg.DatabaseError;
  return {
    type: error.constructor.name,
    message: redactText(
      isDatabaseError ? error.message.replace(QUOTED_VALUE_PATTERN, REDACTED_TEXT) : error.message,
    ),
    code: (error as NodeJS.ErrnoException).code,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeLoggedError(error.cause),
  };
}

/** Writes JSON lines, by default to standard output in batches, which are flushed on exit. */
export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false, minLength: 8192, periodicFlush: 100 }),
): FastifyBaseLogger {
  const options = {
    level,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (label: string): object => ({ level: label }) },
    serializers: { err: serializeLoggedError, msg: redactText },
  };
  return pino(options, stream);
}

/** Logs one line per request, with the route's pattern: a URL can hold a search query. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime * 10) / 10,
      err: error ?? undefined,
    };
    request.log[error ? 'error' : 'info'](fields, 'request');
  }
}
