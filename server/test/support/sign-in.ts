import { randomUUID } from 'node:crypto';

export function createEmail() {
  return `${randomUUID()}@example.edu`;
}

export function requestCode(testServer, email, headers = {}) {
  return testServer.sendRequest(null, 'POST', '/auth/code', { email }, headers);
}

export function verifyCode(testServer, email, code, headers = {}) {
  return testServer.sendRequest(null, 'POST', '/auth/verify', { email, code }, headers);
}

/** Requests a code and returns it from the received mail. */
export async function receiveCode(testServer, email) {
  const { status } = await requestCode(testServer, email);
  if (status !== 204) throw new Error(`POST /auth/code must answer 204, got ${status}`);
  return testServer.mailServer.getSignInCode(email);
}

/** Signs in through the real code flow, and returns the `User` with its `token`. */
export async function signIn(testServer, email) {
  const { body } = await verifyCode(testServer, email, await receiveCode(testServer, email));
  return { ...body.user, token: body.token };
}
