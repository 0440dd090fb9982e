import type { ErrorReason, ErrorResponse, Suspension } from '@quadwire/contract';
import { AxiosError } from 'axios';

/**
 * `response`: the API responded with an error. `gateway`: a proxy responded in its place. `timeout`
 * and `unreachable`: nothing responded. `cancelled`: the caller aborted the request, or its session
 * ended while it was in flight.
 */
type ApiErrorKind = 'response' | 'gateway' | 'timeout' | 'unreachable' | 'cancelled';

type RequestFailure = AxiosError<Partial<ErrorResponse> | null>;

function getErrorKind({ code, request, response }: RequestFailure): ApiErrorKind {
  if (response) return response.data?.reason === undefined ? 'gateway' : 'response';
  if (code === AxiosError.ERR_CANCELED) return 'cancelled';
  // React Native on Android reports OkHttp's call timeout as a network error with this text.
  const isAndroidTimeout = request?.responseText === 'timeout';
  return code === AxiosError.ETIMEDOUT || isAndroidTimeout ? 'timeout' : 'unreachable';
}

/** The rejection value of every request made through `apiClient`. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** `status` and `reason` are defined for the kind `response` only. */
  readonly status: number | undefined;
  readonly reason: ErrorReason | undefined;
  readonly fieldErrors: Record<string, string> | undefined;
  readonly postId: string | undefined;
  readonly isAccountDeleted: boolean;
  /** With reason `suspended`: the suspension in force, if it could be loaded. */
  suspension: Suspension | null = null;

  constructor(failure: RequestFailure) {
    const { data, status } = failure.response ?? {};
    super(data?.message ?? failure.message);
    this.name = 'ApiError';
    this.kind = getErrorKind(failure);
    this.status = this.kind === 'response' ? status : undefined;
    this.reason = data?.reason;
    this.fieldErrors = data?.fieldErrors;
    this.postId = data?.postId;
    this.isAccountDeleted = data?.isAccountDeleted === true;
  }
}

export function hasErrorReason(
  error: unknown,
  reason: ErrorReason,
): error is ApiError & { reason: ErrorReason } {
  return error instanceof ApiError && error.reason === reason;
}

export function isCancellation(error: unknown): error is ApiError & { kind: 'cancelled' } {
  return error instanceof ApiError && error.kind === 'cancelled';
}

/** True if the API did not respond. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && ['gateway', 'timeout', 'unreachable'].includes(error.kind);
}

/** True if a proxy responded in place of the API, which shows that the network works. */
export function isGatewayError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'gateway';
}
