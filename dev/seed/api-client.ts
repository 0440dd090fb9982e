import { createSession } from '../../server/src/features/auth/sessions';
import type { RunningServer } from '../../server/src/start-server';

export type SendRequest = <Body>(
  userId: string,
  method: 'POST' | 'PUT' | 'PATCH',
  url: string,
  payload?: object,
) => Promise<Body>;

/** Returns a function that calls the server in process as any member, and throws on a rejection. */
export function createApiClient({ server, services }: RunningServer): SendRequest {
  const tokens: Record<string, string> = {};
  return async (userId, method, url, payload) => {
    tokens[userId] ??= await createSession(services.database, userId);
    const headers = { authorization: `Bearer ${tokens[userId]}` };
    const { statusCode, body } = await server.inject({ method, url, headers, payload });
    if (statusCode >= 400)
      throw new Error(`${method} ${url} responded with ${statusCode}: ${body}`);
    return body && JSON.parse(body);
  };
}
