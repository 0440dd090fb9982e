import type { ErrorReason, ErrorResponse, Suspension } from '@quadwire/contract';
import { AxiosError } from 'axios';

/**
 * `response`: the server answered with an error status. `timeout` and `unreachable`: it did not
 * answer. `cancelled`: the caller aborted the request, or its session ended while it was in flight.
 */
type ApiErrorKind = 'response' | 'timeout' | 'unreachable' | 'cancelled';

const kindsByAxiosCode: Record<string, ApiErrorKind> = {
  [AxiosError.ETIMEDOUT]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'cancelled',
};

/** The rejection value of every request made through `apiClient`. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  /** Undefined when the body is not the API's, as with a proxy's error page. */
  readonly reason: ErrorReason | undefined;
  readonly fieldErrors: Record<string, string> | undefined;
  readonly postId: string | undefined;
  readonly retryAfterSeconds: number | undefined;
  /** With reason `suspended`: the suspension in force, if it could be loaded. */
  suspension: Suspension | null = null;

  constructor({ code = '', message, response }: AxiosError<Partial<ErrorResponse> | null>) {
    super(response?.data?.message ?? message);
    this.name = 'ApiError';
    this.kind = response ? 'response' : (kindsByAxiosCode[code] ?? 'unreachable');
    this.status = response?.status;
    this.reason = response?.data?.reason;
    this.fieldErrors = response?.data?.fieldErrors;
    this.postId = response?.data?.postId;
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || undefined;
  }
}

export function hasErrorReason(
  error: unknown,
  reason: ErrorReason,
): error is ApiError & { reason: ErrorReason } {
  return error instanceof ApiError && error.reason === reason;
}

/** True if the server did not answer. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'timeout' || error.kind === 'unreachable');
}
