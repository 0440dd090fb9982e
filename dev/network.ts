import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { SetupError } from './setup-error';

const DEFAULT_PORTS = { PORT: 3000, DEV_APP_PORT: 8081, DEV_TOOLS_PORT: 8090 };
const MAX_PORT = 65_535;

export type Ports = typeof DEFAULT_PORTS;

async function assertPortIsFree(variableName: string, port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const cause = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new SetupError(`Port ${port} ${cause}: set ${variableName} to a free port.`);
  });
  await once(server.close(), 'close');
}

/** Reads the port variables, and checks that the ports are distinct and free on `host`. */
export async function readPorts(environment: NodeJS.ProcessEnv, host: string): Promise<Ports> {
  const ports: Record<string, number> = {};
  for (const [name, defaultPort] of Object.entries(DEFAULT_PORTS)) {
    const port = Number(environment[name] || defaultPort);
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
      throw new SetupError(
        `${name} must be an integer from 1 to ${MAX_PORT}, got "${environment[name]}".`,
      );
    }
    const conflictingName = Object.keys(ports).find((otherName) => ports[otherName] === port);
    if (conflictingName) {
      throw new SetupError(`Port ${port} is also ${conflictingName}: set ${name} to another port.`);
    }
    await assertPortIsFree(name, port, host);
    ports[name] = port;
  }
  return ports as Ports;
}

/** Returns the address under which a phone on the same network reaches this machine. */
export function getLanAddress(
  environment: NodeJS.ProcessEnv,
  interfaces = networkInterfaces(),
): string {
  const address =
    environment.DEV_LAN_ADDRESS ||
    Object.values(interfaces)
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) {
    throw new SetupError('--lan found no IPv4 address: join a network or set DEV_LAN_ADDRESS.');
  }
  return address;
}
