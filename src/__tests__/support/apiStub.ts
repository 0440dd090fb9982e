import {
  ERROR_STATUS_CODES,
  type CommunityConfig,
  type ErrorReason,
  type User,
} from '@quadwire/contract';
import { AxiosError } from 'axios';

import { apiClient } from '../../api/client';

export const testUser: User = {
  id: 'user-1',
  email: 'student@example.edu',
  displayName: 'Sam Student',
  faculty: 'Faculty of Music',
  isModerator: false,
  isVerified: false,
  notifyEvents: false,
  createdAt: '2027-01-01T00:00:00.000Z',
  suspension: null,
};

export const testConfig: CommunityConfig = {
  communityName: 'Example University',
  contactEmail: 'help@example.edu',
  allowedEmailDomains: ['example.edu'],
  isPushEnabled: true,
  timeZone: null,
  publicUrl: 'https://news.example.edu',
};

export interface StubRequest {
  /** Method and path, such as `PUT /posts/7/like`. */
  route: string;
  query: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

type StubResponse =
  { status?: number; body?: unknown; headers?: Record<string, string> } | 'timeout' | 'unreachable';
type StubHandler = StubResponse | ((request: StubRequest) => StubResponse | Promise<StubResponse>);

export function createErrorResponse(reason: ErrorReason, fields = {}) {
  return { status: ERROR_STATUS_CODES[reason], body: { reason, message: reason, ...fields } };
}

/**
 * Replaces the HTTP adapter of the real API client. Routes are written as `GET /posts/:id`; the
 * one set last wins, and a request that matches none gets a 404.
 */
export function stubApi(routes: Record<string, StubHandler> = {}) {
  const handlers = Object.entries(routes);
  const requests: StubRequest[] = [];
  const api = {
    /** While false, every request fails without a response and is not recorded. */
    isReachable: true,
    setRoute: (route: string, handler: StubHandler) => void handlers.push([route, handler]),
    getRequests: (route: string) => requests.filter((request) => matchesRoute(route, request)),
  };

  apiClient.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    let result: StubResponse = 'unreachable';
    if (api.isReachable) {
      requests.push(request);
      const handler =
        handlers.findLast(([route]) => matchesRoute(route, request))?.[1] ??
        createErrorResponse('not_found');
      result = typeof handler === 'function' ? await handler(request) : handler;
    }
    if (result === 'timeout') throw new AxiosError(result, AxiosError.ETIMEDOUT, config);
    if (result === 'unreachable') throw new AxiosError(result, AxiosError.ERR_NETWORK, config);

    const { status = 200, body: data, headers = {} } = result;
    const response = { status, statusText: '', data, headers, config };
    if (status < 400) return response;
    throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return api;
}

function matchesRoute(route: string, request: StubRequest) {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(request.route);
}
