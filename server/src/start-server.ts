import { createServer } from './app';
import { createServices } from './create-services';
import { createSourceMetric } from './features/sources/metrics';
import type { Config } from './infrastructure/config';
import type { Server } from './infrastructure/http/server';
import { createMetricsServer } from './infrastructure/operations/metrics';
import type { Services } from './infrastructure/services';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  /** Undefined unless `METRICS_PORT` is set. */
  metricsUrl: string | undefined;
  server: Server;
  services: Services;
  /** Finishes the requests and jobs in flight, then disconnects. */
  close(): Promise<void>;
}

async function drainServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment, and would wait for the
  // keep-alive timeout of each one that was still serving a request.
  const timer = setInterval(
    () => server.server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  await server.close().finally(() => clearInterval(timer));
}

/** Migrates the database, starts the job workers and listens. */
export async function startServer(
  config: Config,
  { pushSender }: Pick<Services, 'pushSender'>,
): Promise<RunningServer> {
  const services = await createServices(config, pushSender);
  await services.mediaStorage.assertMounted().catch((error) => {
    services.logger.error({ err: error }, 'the media volume is unavailable');
  });
  const server = await createServer(services);
  const metricsServer =
    config.metricsPort === undefined
      ? undefined
      : createMetricsServer(server, services, [createSourceMetric(services)]);
  const metricsUrl = await metricsServer?.listen({ host: '127.0.0.1', port: config.metricsPort });
  const url = await server.listen({ host: config.host, port: config.port });
  await services.jobQueue.startWorkers(services);
  return {
    url,
    metricsUrl,
    server,
    services,
    close: async (): Promise<void> => {
      await drainServer(server);
      await services.jobQueue.stopWorkers();
      await services.mailer.close();
      await metricsServer?.close();
      await services.pool.end();
    },
  };
}
