import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry, type Metric } from 'prom-client';

import type { Server } from '../http/server';
import type { Services } from '../services';

/** Measures the requests of `server`, and returns a second server that serves `GET /metrics`. */
export function createMetricsServer(
  server: Server,
  { pool }: Services,
  featureMetrics: Metric[],
): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  for (const metric of featureMetrics) registry.registerMetric(metric);

  const requestDuration = new Histogram({
    name: 'quadwire_http_request_duration_seconds',
    help: 'Time from the arrival of a request to the end of its response.',
    labelNames: ['method', 'route', 'status_code'],
    buckets: [0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 8],
    registers: [registry],
  });
  server.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unmatched';
    const labels = { method: request.method, route, status_code: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  new Gauge({
    name: 'quadwire_database_connections',
    help: 'Open database connections of this process.',
    labelNames: ['state'],
    registers: [registry],
    collect(): void {
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'active' }, pool.totalCount - pool.idleCount);
    },
  });
  new Gauge({
    name: 'quadwire_database_queued_queries',
    help: 'Queries waiting for a database connection.',
    registers: [registry],
    collect(): void {
      this.set(pool.waitingCount);
    },
  });

  return fastify().get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
