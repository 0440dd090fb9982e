import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface SourceServer {
  url: string;
  /** By path. A document is served with an ETag, and a listener responds by itself. */
  responses: Map<string, string | Buffer | RequestListener>;
  /** The path and status of each finished response. */
  log: { path: string; status: number }[];
  close(): Promise<void>;
}

/** Starts a loopback web server that stands for a site with feeds, calendars and images. */
export async function startSourceServer(): Promise<SourceServer> {
  const responses: SourceServer['responses'] = new Map();
  const log: SourceServer['log'] = [];
  const server = createServer((request, response) => {
    const path = request.url!.split('?')[0]!;
    response.on('finish', () => log.push({ path, status: response.statusCode }));
    const content = responses.get(path);
    if (typeof content === 'function') return content(request, response);
    if (content === undefined) return response.writeHead(404).end();
    const etag = `"${hash('sha1', content)}"`;
    if (request.headers['if-none-match'] === etag) return response.writeHead(304).end();
    return response.writeHead(200, { etag }).end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    responses,
    log,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
