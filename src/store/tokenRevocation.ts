import pLimit from 'p-limit';

import { hasErrorReason } from '../api/apiError';
import { revokeSession } from '../api/services/auth.service';
import type { TokenStorage } from '../platform/tokenStorage';

// Signing out works offline: the token waits in secure storage until the server has revoked it.

/** Each update reads and rewrites the whole queue. */
const runExclusively = pLimit(1);

async function readQueuedTokens(tokenStorage: TokenStorage): Promise<string[]> {
  return JSON.parse((await tokenStorage.getItem('revocationQueue')) ?? '[]');
}

function updateQueue(
  tokenStorage: TokenStorage,
  update: (tokens: string[]) => string[],
): Promise<void> {
  return runExclusively(async () => {
    const tokens = update(await readQueuedTokens(tokenStorage));
    if (tokens.length === 0) await tokenStorage.removeItem('revocationQueue');
    else await tokenStorage.setItem('revocationQueue', JSON.stringify(tokens));
  });
}

async function revokeToken(tokenStorage: TokenStorage, token: string): Promise<void> {
  try {
    await revokeSession(token);
  } catch (error) {
    if (!hasErrorReason(error, 'invalid_session')) throw error;
  }
  await updateQueue(tokenStorage, (tokens) =>
    tokens.filter((queuedToken) => queuedToken !== token),
  );
}

/** Resolves once `token` is queued. The first attempt to revoke it continues in the background. */
export async function scheduleRevocation(tokenStorage: TokenStorage, token: string): Promise<void> {
  await Promise.allSettled([updateQueue(tokenStorage, (tokens) => [...tokens, token])]);
  void Promise.allSettled([revokeToken(tokenStorage, token)]);
}

/** Never rejects: a token that could not be revoked stays queued for the next call. */
export async function revokeQueuedTokens(tokenStorage: TokenStorage): Promise<void> {
  const tokens = await readQueuedTokens(tokenStorage).catch(() => []);
  await Promise.allSettled(tokens.map((token) => revokeToken(tokenStorage, token)));
}
