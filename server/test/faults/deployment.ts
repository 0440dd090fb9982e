import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase } from '../../../dev/database';
import { startMailServer } from '../../../dev/mail-server';
import { startPushGateway } from '../../../dev/push-gateway';
import { createDatabase, createPool } from '../../src/infrastructure/database/connection';
import { startFaultProxy } from '../support/fault-proxy';
import { getGatewayEnvironment } from '../support/push';
import { buildServer, startServerProcess } from '../support/server-process';

const POOL_SIZE = 5;

/** Like the test server's `sendRequest`, over a socket. */
async function sendHttpRequest(baseUrl, member, method, path, payload = undefined, headers = {}) {
  const isJsonPayload = payload?.constructor === Object;
  const response = await fetch(`${baseUrl}${path}`, {
    method,
    body: isJsonPayload ? JSON.stringify(payload) : payload,
    headers: {
      ...(member && { authorization: `Bearer ${member.token}` }),
      ...(isJsonPayload && { 'content-type': 'application/json' }),
      ...headers,
    },
    redirect: 'manual',
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** Runs the production build as processes that reach PostgreSQL and the gateway through proxies. */
export async function createDeployment() {
  const [build, temporaryDatabase, mailServer, gateway, mediaDirectory] = await Promise.all([
    buildServer(),
    createTemporaryDatabase(),
    startMailServer(),
    startPushGateway(),
    mkdtemp(join(tmpdir(), 'quadwire-test-')),
  ]);
  const databaseProxy = await startFaultProxy(temporaryDatabase.url);
  const gatewayProxy = await startFaultProxy(gateway.url);
  const poolLimits = { databasePoolSize: POOL_SIZE, statementTimeoutMs: 30_000 };
  const pool = createPool(temporaryDatabase.url, () => {}, poolLimits);
  const startedProcesses = [];

  return {
    /** Bypasses the proxy. */
    database: createDatabase(pool),
    databaseProxy,
    gateway,
    gatewayProxy,
    mediaDirectory,
    async startProcess(environmentOverrides = {}, commandPrefix = []) {
      const environment = {
        ...getGatewayEnvironment(gatewayProxy.url),
        DATABASE_URL: databaseProxy.url,
        DATABASE_POOL_SIZE: String(POOL_SIZE),
        SMTP_URL: mailServer.url,
        MEDIA_DIRECTORY: mediaDirectory,
        ...environmentOverrides,
      };
      const serverProcess = await startServerProcess(build, environment, commandPrefix);
      startedProcesses.push(serverProcess);
      return { ...serverProcess, sendRequest: sendHttpRequest.bind(null, serverProcess.url) };
    },
    async close() {
      await Promise.all(startedProcesses.map(({ stop }) => stop('SIGKILL')));
      const servers = [databaseProxy, gatewayProxy, gateway, mailServer];
      await Promise.all([pool.end(), build.remove(), ...servers.map(({ close }) => close())]);
      await temporaryDatabase.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
