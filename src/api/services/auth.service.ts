import type { CodeRequest, CodeVerification, SignInResponse } from '@quadwire/contract';

import { apiClient, getAuthorizationHeaders } from '../client';

export async function requestSignInCode(request: CodeRequest): Promise<void> {
  await apiClient.post('/auth/code', request, { isSessionless: true });
}

export async function verifySignInCode(
  verification: CodeVerification,
  idempotencyKey: string,
): Promise<SignInResponse> {
  const config = { isSessionless: true, headers: { 'Idempotency-Key': idempotencyKey } };
  return (await apiClient.post<SignInResponse>('/auth/verify', verification, config)).data;
}

/** Revokes the session of `token`, which need not be the current one, and its push token. */
export async function revokeSession(token: string): Promise<void> {
  await apiClient.delete('/auth/session', {
    isSessionless: true,
    headers: getAuthorizationHeaders(token),
  });
}
