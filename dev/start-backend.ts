import { hash } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseConfig } from '../server/src/infrastructure/config';
import { markMediaVolume } from '../server/src/infrastructure/storage/media-volume';
import { startServer } from '../server/src/start-server';
import { createDatabaseIfAbsent } from './database';
import { createFakePushSender } from './fakes/server/push-sender';
import { startMailServer } from './mail-server';
import type { Ports } from './network';
import type { ReceivedMail } from './received-mail';
import { loadSeed } from './seed/load-seed';
import { insertModerator } from './seed/members';
import { EXAMPLE_ENVIRONMENT } from './server-environment';
import { importSampleSources } from './sources/import-samples';
import { createPushRelay, startToolsServer } from './tools-server';

interface BackendOptions {
  ports: Ports;
  listenHost: string;
  apiUrl: string;
  /** When set, a phone can poll for push messages at this address. Mail stays on loopback. */
  lanAddress?: string;
  /** Selects a separate database that holds no seed. */
  isEmpty: boolean;
  onMail(message: ReceivedMail): void;
}

interface Backend {
  mailUrl: string;
  close(): Promise<void>;
}

/** Starts the real server on the development database, with stand-ins for mail and push. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { ports, lanAddress, isEmpty } = options;
  const databaseUrl = await createDatabaseIfAbsent(isEmpty ? 'quadwire_dev_empty' : 'quadwire_dev');
  const mailServer = await startMailServer(options.onMail);
  const pushSender = createFakePushSender();
  const config = parseConfig({
    ...EXAMPLE_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailServer.url,
    MEDIA_DIRECTORY: join(tmpdir(), `quadwire-media-${hash('sha256', databaseUrl).slice(0, 8)}`),
    PUBLIC_URL: options.apiUrl,
    HOST: options.listenHost,
    PORT: String(ports.PORT),
    COMMUNITY_TIME_ZONE: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    LOG_LEVEL: 'warn',
  });
  // The system may have cleared its temporary directory.
  await markMediaVolume(config.mediaDirectory);
  const server = await startServer(config, { pushSender });
  console.log('Starting Quadwire. The first start takes about a minute.');
  await (isEmpty ? insertModerator(server.services.database) : loadSeed(server));

  const port = ports.DEV_TOOLS_PORT;
  const appPort = ports.DEV_APP_PORT;
  const toolsServer = await startToolsServer({ mailServer, pushSender, appPort, port });
  if (!isEmpty) await importSampleSources(server.services, toolsServer.url);
  const lanPushRelay = createPushRelay(pushSender);
  if (lanAddress) await lanPushRelay.listen({ host: lanAddress, port });

  return {
    mailUrl: `${toolsServer.url}/mail`,
    async close() {
      await Promise.all([server.close(), toolsServer.close(), lanPushRelay.close()]);
      await mailServer.close();
    },
  };
}
