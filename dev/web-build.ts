import { join } from 'node:path';

import { fastifyStatic } from '@fastify/static';
import { fastify } from 'fastify';

import { PROJECT_ROOTS, runExpo } from './expo-cli';

const OUTPUT_DIRECTORY = join(PROJECT_ROOTS.development, 'dist/web');

/** Exports the development entry for the browser, minified and in production mode. */
export function exportWebBuild(): Promise<void> {
  const args = ['--platform', 'web', '--output-dir', OUTPUT_DIRECTORY];
  return runExpo(PROJECT_ROOTS.development, ['export', ...args]);
}

/** Serves the last export on an ephemeral loopback port. */
export async function serveWebBuild(): Promise<{ url: string; close(): Promise<void> }> {
  const server = fastify({ forceCloseConnections: true });
  server.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  // A path such as a post's link belongs to the app, as it does under Metro.
  server.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
