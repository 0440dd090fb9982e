import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Starts a loopback TCP proxy to the host of `targetUrl`. Its modes are `forward`, `reject` (close
 * each connection at once) and `stall` (accept each connection and never respond).
 */
export async function startFaultProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set();
  let mode = 'forward';

  function trackSocket(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function cutConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer({ noDelay: true }, (downstream) => {
    trackSocket(downstream);
    if (mode === 'reject') downstream.destroy();
    if (mode !== 'forward') return;
    const upstream = trackSocket(connect(target));
    downstream.on('close', () => upstream.destroy()).pipe(upstream);
    upstream.on('close', () => downstream.destroy()).pipe(downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    /** `targetUrl` with the proxy's host and port. */
    url: url.href,
    /** Cuts the open connections and applies `newMode` to later ones. */
    setMode(newMode) {
      mode = newMode;
      cutConnections();
    },
    /** Keeps the open connections open, and forwards nothing more on them. */
    silenceConnections() {
      for (const socket of sockets) socket.unpipe();
    },
    async close() {
      server.close();
      cutConnections();
      await once(server, 'close');
    },
  };
}
