import assert from 'node:assert';

/** Like `testServer.sendRequest`, but returns the body and throws unless the status is 2xx. */
export async function sendValidRequest(testServer, ...request) {
  const { status, body } = await testServer.sendRequest(...request);
  assert(status < 300, `status must be 2xx, got ${status} ${JSON.stringify(body)}`);
  return body;
}
