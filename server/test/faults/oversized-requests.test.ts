import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { MAX_IMAGE_BYTES } from '@quadwire/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { findFreePort } from '../../../dev/free-port';
import { createMember } from '../support/factories';
import { uploadImage } from '../support/images';
import { waitUntil } from '../support/polling';
import { createDeployment } from './deployment';

const MEGABYTE = 1024 * 1024;
const FILLER = Buffer.alloc(MEGABYTE, 'a');
const CONTENT_TYPES = { '/posts': 'application/json', '/media': 'multipart/form-data; boundary=b' };
const FILE_PART_HEAD = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

let deployment;
let server;
let member;
let metricsPort;

beforeAll(async () => {
  deployment = await createDeployment();
  metricsPort = await findFreePort();
  server = await deployment.startProcess({ METRICS_PORT: String(metricsPort) });
  member = await createMember(deployment);
});
afterAll(() => deployment.close());

/** Sends `bodyStart` and leaves the request open. The body is chunked unless it has a length. */
function openRequest(path, bodyStart, headers = {}) {
  const outgoing = request(`${server.url}${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': CONTENT_TYPES[path],
      ...headers,
    },
  });
  const response = new Promise((resolve, reject) =>
    outgoing.on('response', resolve).on('error', reject),
  );
  outgoing.write(bodyStart);
  return {
    outgoing,
    reason: response.then(json).then(
      ({ reason }) => reason,
      (error) => error.code,
    ),
  };
}

/** Keeps sending after a rejection, until `megabyteCount` is reached or the server disconnects. */
async function sendFiller(outgoing, megabyteCount) {
  const closed = new Promise((resolve) => outgoing.on('close', resolve));
  for (let index = 0; index < megabyteCount && !outgoing.destroyed; index++) {
    await Promise.race([closed, new Promise((resolve) => outgoing.write(FILLER, resolve))]);
  }
  outgoing.destroy();
}

async function readResidentMegabytes() {
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  return Number(/^process_resident_memory_bytes (\d+)/m.exec(metrics)[1]) / MEGABYTE;
}

test('five 100 MB bodies are rejected before they end, and none is held in memory', async () => {
  const declaredLength = { 'content-length': 101 * MEGABYTE };
  const initialMegabytes = await readResidentMegabytes();
  const requests = [
    openRequest('/posts', '"', declaredLength),
    openRequest('/posts', '"'.padEnd(256 * 1024 + 1, 'a')),
    openRequest('/media', FILE_PART_HEAD, declaredLength),
    openRequest('/media', FILE_PART_HEAD.padEnd(6 * MEGABYTE, 'a')),
    openRequest('/media', 'a preamble without a boundary'.padEnd(6 * MEGABYTE, 'a')),
  ];
  expect(await Promise.all(requests.map(({ reason }) => reason))).toEqual([
    ...Array(2).fill('payload_too_large'),
    ...Array(3).fill('image_too_large'),
  ]);
  await Promise.all(requests.map(({ outgoing }) => sendFiller(outgoing, 100)));
  expect((await readResidentMegabytes()) - initialMegabytes).toBeLessThan(100);
});

test.each([
  ['arrays', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
  ['objects in a field', `${'{"title":'.repeat(20_000)}1${'}'.repeat(20_000)}`],
  [
    'objects beside __proto__',
    `{"__proto__":1,"a":${'{"a":'.repeat(30_000)}1${'}'.repeat(30_001)}`,
  ],
  ['unclosed arrays', '['.repeat(200_000)],
])('deeply nested %s get 400', async (_name, body) => {
  const { outgoing, reason } = openRequest('/posts', body);
  outgoing.end();
  expect(await reason).toBe('invalid_request');
});

test('a stalled upload gets 408 and blocks no other upload', async () => {
  const stalledUploads = [1, 2, 3].map(() => openRequest('/media', `${FILE_PART_HEAD}abc`));
  await uploadImage(server, member);
  for (const { reason } of stalledUploads) expect(await reason).toBe('request_timeout');
});

test('unfinished uploads share a memory budget, which a disconnect returns', async () => {
  const bodyStart = Buffer.from(FILE_PART_HEAD.padEnd(MAX_IMAGE_BYTES, 'a'));
  const uploads = Array.from({ length: 17 }, () => openRequest('/media', bodyStart));
  expect(await Promise.race(uploads.map(({ reason }) => reason))).toBe('overloaded');

  for (const { outgoing } of uploads) outgoing.destroy();
  await waitUntil(async () => {
    const { outgoing, reason } = openRequest('/media', bodyStart);
    outgoing.end('\r\n--b--\r\n');
    // The format is checked only once the whole file has been received.
    expect(await reason).toBe('unsupported_media_type');
  });
});
