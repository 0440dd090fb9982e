import closeWithGrace from 'close-with-grace';

import { loadConfig } from './infrastructure/config';
import { describeError } from './infrastructure/operations/describe-error';
import { createGatewaySender } from './infrastructure/push/gateway-sender';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 30_000;

try {
  const config = loadConfig();
  const startup = startServer(config, { pushSender: createGatewaySender(config) });
  // Installed before startup ends, since the server accepts requests while its workers start.
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    const { services, close } = await startup;
    services.logger[err ? 'fatal' : 'info']({ err, signal }, 'shutting down');
    await close();
  });
  await startup;
} catch (error) {
  console.error(`Quadwire cannot start: ${describeError(error)}`);
  process.exit(1);
}
