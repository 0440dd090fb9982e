import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase } from '../../../dev/database';
import { startMailServer } from '../../../dev/mail-server';
import { EXAMPLE_ENVIRONMENT } from '../../../dev/server-environment';
import { createServices } from '../../src/create-services';
import { parseConfig } from '../../src/infrastructure/config';
import { createGatewaySender } from '../../src/infrastructure/push/gateway-sender';
import { startServer } from '../../src/start-server';
import { assertValidResponses } from './response-validation';

/** Creates a migrated database, of which a copy is several times faster than a migration. */
export async function createTemplateDatabase() {
  const templateDatabase = await createTemporaryDatabase();
  const config = parseConfig({
    ...EXAMPLE_ENVIRONMENT,
    DATABASE_URL: templateDatabase.url,
    SMTP_URL: 'smtp://unused.invalid',
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'quadwire-test-')),
    LOG_LEVEL: 'error',
  });
  const { pool } = await createServices(config, null);
  // Each copy has a media directory of its own, which its first start must mark.
  await pool.query('delete from media_volume');
  await pool.end();
  await rm(config.mediaDirectory, { recursive: true });
  return templateDatabase;
}

/** Starts the real server on a new database, media directory and loopback SMTP server. */
export async function startTestServer({
  environment = {},
  pushSender = undefined,
  templateName = undefined,
} = {}) {
  const temporaryDatabase = await createTemporaryDatabase(templateName);
  const mailServer = await startMailServer();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'quadwire-test-'));
  const config = parseConfig({
    ...EXAMPLE_ENVIRONMENT,
    DATABASE_URL: temporaryDatabase.url,
    SMTP_URL: mailServer.url,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const running = await startServer(config, {
    pushSender: pushSender ?? createGatewaySender(config),
  });

  return {
    ...running,
    mailServer,
    database: running.services.database,
    /** Sends a request as `member`, or anonymously if `member` is null. */
    async sendRequest(member, method, url, payload = undefined, headers = {}) {
      const response = await running.server.inject({
        method,
        url,
        payload,
        headers: { ...(member && { authorization: `Bearer ${member.token}` }), ...headers },
      });
      const isJson = response.headers['content-type']?.toString().includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    },
    async close() {
      await running.close();
      await mailServer.close();
      await temporaryDatabase.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
      assertValidResponses(running.server);
    },
  };
}
