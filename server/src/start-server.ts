import { createServer } from './app';
import type { Config } from './config';
import { createServices } from './create-services';
import type { Server } from './http/server';
import type { Services } from './services';

export interface RunningServer {
  url: string;
  server: Server;
  services: Services;
  /** Finishes the requests and jobs in flight, then disconnects. */
  close(): Promise<void>;
}

/** Migrates the database, starts the job workers and listens. */
export async function startServer(
  config: Config,
  { pushSender }: Pick<Services, 'pushSender'>,
): Promise<RunningServer> {
  const services = await createServices(config, pushSender);
  const server = await createServer(services);
  const url = await server.listen({ host: config.host, port: config.port });
  await services.jobQueue.startWorkers(services);
  return {
    url,
    server,
    services,
    close: async (): Promise<void> => {
      await server.close();
      await services.jobQueue.stopWorkers();
      await services.database.destroy();
    },
  };
}
