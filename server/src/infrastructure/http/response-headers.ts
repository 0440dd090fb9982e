import type { Server } from './server';

/** Sets the defaults of every response. The HTML pages add helmet's browser policies to them. */
export function addResponseHeaders(server: Server): void {
  server.addHook('onRequest', (request, reply, done) => {
    reply
      .header('x-request-id', request.id)
      .header('cache-control', 'no-store')
      .header('x-content-type-options', 'nosniff');
    done();
  });
}
