import type { ErrorResponse, Suspension } from '@quadwire/contract';
import { AxiosError, CanceledError, create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError } from './apiError';

const requestTimeoutMs = 8000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends the request without the session's token, and lets it outlive the session. */
    isSessionless?: boolean;
    /** Set by the client: the token that the request was sent with. */
    sessionToken?: string;
  }
}

interface ApiListeners {
  onResponse: () => void;
  onUnreachable: () => void;
  onSessionExpired: (error: ApiError) => void;
  loadSuspension: () => Promise<Suspension | null>;
}

let listeners: ApiListeners | undefined;
let sessionToken: string | null = null;

export const apiClient = create({
  // XMLHttpRequest accepts React Native's `{ uri, name, type }` form parts and reports progress.
  adapter: 'xhr',
  timeout: requestTimeoutMs,
  transitional: { clarifyTimeoutError: true },
});

export function configureApiClient(apiUrl: string, apiListeners: ApiListeners): void {
  apiClient.defaults.baseURL = apiUrl;
  listeners = apiListeners;
}

export function setApiToken(token: string | null): void {
  sessionToken = token;
}

/** Returns the absolute URL of an API path, such as a post's `imagePath`. */
export function getApiUrl(path: string): string {
  return apiClient.getUri({ url: path, allowAbsoluteUrls: false });
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Keeps a response meant for one member from reaching the stores of the next. */
function assertSessionIsCurrent(config: AxiosRequestConfig | undefined): void {
  if (config?.sessionToken !== undefined && config.sessionToken !== sessionToken) {
    throw new ApiError(new CanceledError(`session ended during the request to ${config.url}`));
  }
}

apiClient.interceptors.request.use(
  (config) => {
    if (sessionToken !== null && !config.isSessionless) {
      config.sessionToken = sessionToken;
      config.headers.set(getAuthorizationHeaders(sessionToken));
    }
    return config;
  },
  null,
  { synchronous: true },
);

// A proxy's maintenance page can have status 200.
apiClient.interceptors.response.use((response) => {
  const { config, headers, request } = response;
  if (!String(headers['content-type']).startsWith('text/html')) return response;
  const message = `expected JSON from ${config.url}, got HTML`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, request, response);
});

apiClient.interceptors.response.use(
  (response) => {
    listeners?.onResponse();
    assertSessionIsCurrent(response.config);
    return response;
  },
  async (cause: unknown) => {
    if (!isAxiosError<ErrorResponse>(cause)) throw cause;
    const error = new ApiError(cause);
    if (error.kind === 'response') listeners?.onResponse();
    if (error.kind === 'unreachable' || error.kind === 'gateway') listeners?.onUnreachable();
    assertSessionIsCurrent(cause.config);

    if (error.status === 401 && cause.config?.sessionToken !== undefined) {
      listeners?.onSessionExpired(error);
    }
    if (error.reason === 'suspended') {
      error.suspension = (await listeners?.loadSuspension().catch(() => null)) ?? null;
    }
    throw error;
  },
);
