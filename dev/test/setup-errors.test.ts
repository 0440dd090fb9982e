import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createDatabaseIfAbsent, getDatabaseUrl } from '../database';
import { findFreePort } from '../free-port';
import { getLanAddress, readPorts } from '../network';
import { SetupError } from '../setup-error';

afterEach(() => vi.unstubAllEnvs());

async function startTcpServer(onConnection?) {
  const server = createServer(onConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { server, port: server.address().port };
}

function encodeMessage(type, content) {
  const header = Buffer.alloc(5, type);
  header.writeInt32BE(content.length + 4, 1);
  return Buffer.concat([header, Buffer.from(content)]);
}

const encodeError = (sqlState, text) => encodeMessage('E', `SFATAL\0C${sqlState}\0M${text}\0\0`);
const SASL_REQUEST = encodeMessage('R', '\0\0\0\x0aSCRAM-SHA-256\0\0');
const SASL_CHALLENGE = encodeMessage('R', '\0\0\0\x0br=nonce,s=c2FsdA==,i=4096');
const READY = Buffer.concat([encodeMessage('R', '\0\0\0\0'), encodeMessage('Z', 'I')]);

async function getDatabaseFault(databaseUrl) {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  const error = await createDatabaseIfAbsent('quadwire_test_absent').catch((cause) => cause);
  expect(error).toBeInstanceOf(SetupError);
  expect(error.message).toMatch(/^.*DATABASE_URL.*$/);
  expect(error.message).not.toContain('secret');
  return error.message;
}

describe('database', () => {
  test('an unreachable server', async () => {
    const port = await findFreePort();
    expect(await getDatabaseFault(`postgres://ada:secret@localhost:${port}`)).toContain(
      `Cannot reach PostgreSQL at localhost:${port}`,
    );
  });

  test.each(['localhost:5432', 'postgres://ada:secret#1@localhost'])('the URL %s', async (url) => {
    expect(await getDatabaseFault(url)).toContain('not a PostgreSQL URL');
  });

  test('a role that the real server does not have', async () => {
    const url = new URL(getDatabaseUrl('postgres'));
    url.searchParams.set('user', 'quadwire_absent_role');
    expect(await getDatabaseFault(url.href)).toContain('"quadwire_absent_role"');
  });

  // The developer's role may not create roles or edit pg_hba.conf, so these replies are scripted.
  test.each([
    [
      'a wrong password',
      'ada:secret',
      [SASL_REQUEST, encodeError('28P01', 'failed')],
      'password of role "ada"',
    ],
    ['a missing password', 'ada', [SASL_REQUEST, SASL_CHALLENGE], 'password of role "ada"'],
    ['a missing role', 'ada', [encodeError('28000', 'no role')], 'createuser --createdb ada'],
    ['no CREATEDB', 'ada', [READY, encodeError('42501', 'denied')], 'ALTER ROLE "ada" CREATEDB'],
    ['another rejection', 'ada', [encodeError('53300', 'too many clients')], 'too many clients'],
  ])('%s', async (_name, credentials, replies, expectedText) => {
    const { port } = await startTcpServer((socket) => {
      socket.on('error', () => {});
      socket.on('data', () => (replies.length > 0 ? socket.write(replies.shift()) : socket.end()));
    });
    const fault = await getDatabaseFault(`postgres://${credentials}@127.0.0.1:${port}`);
    expect(fault).toContain(expectedText);
  });
});

describe('network', () => {
  test.each(['http', '0', '65536', '80.5'])('PORT=%s', async (value) => {
    await expect(readPorts({ PORT: value }, '127.0.0.1')).rejects.toThrow(
      `PORT must be an integer from 1 to 65535, got "${value}".`,
    );
  });

  test('one port in two variables', async () => {
    const port = String(await findFreePort());
    await expect(readPorts({ PORT: port, DEV_APP_PORT: port }, '127.0.0.1')).rejects.toThrow(
      `Port ${port} is also PORT: set DEV_APP_PORT to another port.`,
    );
  });

  test('the LAN address is DEV_LAN_ADDRESS or the first external IPv4 address', () => {
    const lo = [{ family: 'IPv4', address: '127.0.0.1', internal: true }];
    const eth0 = [
      { family: 'IPv6', address: '2001:db8::1', internal: false },
      { family: 'IPv4', address: '192.0.2.1', internal: false },
    ];
    expect(getLanAddress({}, { lo, eth0 })).toBe('192.0.2.1');
    expect(getLanAddress({ DEV_LAN_ADDRESS: '192.0.2.9' }, { lo, eth0 })).toBe('192.0.2.9');
    expect(() => getLanAddress({}, { lo })).toThrow('DEV_LAN_ADDRESS');
  });
});

test('the command prints a busy port as one line and exits with code 1', async () => {
  const { port } = await startTcpServer();
  const command = promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: { ...process.env, PORT: String(port), NODE_NO_WARNINGS: '1' },
  });
  await expect(command).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: `Port ${port} is in use: set PORT to a free port.\n`,
  });
});
