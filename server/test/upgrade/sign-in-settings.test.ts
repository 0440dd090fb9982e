import { expect, onTestFinished, test } from 'vitest';

import { createEmail, signIn } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

test("a member signs in under the values of release 1.0.0's .env.example", async () => {
  const testServer = await startTestServer({
    environment: {
      SMTP_TIMEOUT_MS: '6000',
      MAX_CODE_REQUESTS_PER_IP: '1000',
      MAX_WRONG_GUESSES_PER_IP: '200',
      MAX_CODE_REQUESTS_TOTAL: '10000',
      MAX_WRONG_GUESSES_TOTAL: '1000',
    },
  });
  onTestFinished(() => testServer.close());
  const email = createEmail();

  expect(testServer.services.config).toMatchObject({
    maxCodeRequestsPerIp: 1000,
    maxWrongGuessesPerIp: 200,
    maxCodeRequestsTotal: 10_000,
    maxWrongGuessesTotal: 1000,
  });
  expect((await signIn(testServer, email)).email).toBe(email);
});
