/** Returns the message of `error` and of its causes, for an operator's terminal. */
export function describeError(error: unknown): string {
  // Node reports a failure to connect to several addresses with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
