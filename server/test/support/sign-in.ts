import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

export function createEmail() {
  return `${randomUUID()}@example.edu`;
}

export function requestCode(testServer, email, headers = {}) {
  return testServer.sendRequest(null, 'POST', '/auth/code', { email }, headers);
}

export function verifyCode(testServer, email, code, headers = {}) {
  return testServer.sendRequest(null, 'POST', '/auth/verify', { email, code }, headers);
}

/** Submits `code`, and returns 'signed_in' or the error's reason. */
export async function getVerificationResult(testServer, email, code, headers = {}) {
  return (await verifyCode(testServer, email, code, headers)).body.reason ?? 'signed_in';
}

/** Requests a code and returns the received mail. */
export async function receiveMail(testServer, email, headers = {}) {
  const { status } = await requestCode(testServer, email, headers);
  if (status !== 204) throw new Error(`POST /auth/code must respond with 204, got ${status}`);
  return testServer.mailServer.messages.findLast(({ recipients }) => recipients.includes(email));
}

export async function receiveCode(testServer, email) {
  return (await receiveMail(testServer, email)).signInCode;
}

/** Returns six digits that differ from `code` in the last one. */
export function mistypeCode(code) {
  return code.slice(0, -1) + ((Number(code.at(-1)) + 1) % 10);
}

/** Submits wrong digits for `email` until its backup code is required. */
export async function exhaustGuessLimit(testServer, email) {
  const wrongCode = mistypeCode(testServer.mailServer.getSignInCode(email));
  for (let index = 0; index < 10; index++) await verifyCode(testServer, email, wrongCode);
}

/** Signs in through the real code flow, and returns the `User` with its `token`. */
export async function signIn(testServer, email) {
  const { body } = await verifyCode(testServer, email, await receiveCode(testServer, email));
  return { ...body.user, token: body.token };
}

/** Moves every code and wrong guess `seconds` into the past. */
export async function ageSignInAttempts({ database }, seconds) {
  const age = sql`make_interval(secs => ${seconds})`;
  await sql`
    with guesses as (update sign_in_guesses set created_at = created_at - ${age})
    update sign_in_codes set created_at = created_at - ${age}, expires_at = expires_at - ${age}
  `.execute(database);
}
