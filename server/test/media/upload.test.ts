import { crc32 } from 'node:zlib';

import { IMAGE_SIZES, MAX_IMAGE_BYTES, UPLOAD_TIMEOUT_MS } from '@quadwire/contract';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { processImage } from '../../src/features/media/process-image';
import { createMember } from '../support/factories';
import { createCanvas, createUploadForm, uploadImage } from '../support/images';
import { publishPost } from '../support/publishing';
import { ageRateLimits } from '../support/rate-limits';
import { startTestServer } from '../support/test-server';

let testServer;
let member;

beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());
beforeEach(async () => {
  member = await createMember(testServer);
});

function sendUpload(payload, headers = {}) {
  return testServer.sendRequest(member, 'POST', '/media', payload, headers);
}

async function downloadImage(imagePath, size = 'full') {
  return (await testServer.sendRequest(member, 'GET', `${imagePath}?size=${size}`)).body;
}

async function readPixel(bytes, left, top) {
  return [...(await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

function createNoise(width, height) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  return sharp({ create: { width, height, channels: 3, noise } });
}

describe('processing', () => {
  test('turns a JPEG with orientation 6 and GPS tags upright, 1600 px and without metadata', async () => {
    // Orientation 6 displays the stored left edge, which is black, at the top.
    const photo = await createCanvas(1000, 1000, 'white')
      .extend({ left: 1000, background: 'black' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, width: 2000 });

    const imagePath = await uploadImage(testServer, member, photo);

    const dimensions = {};
    for (const size of IMAGE_SIZES) {
      const metadata = await sharp(await downloadImage(imagePath, size)).metadata();
      expect([metadata.exif, metadata.xmp, metadata.icc].filter(Boolean)).toEqual([]);
      dimensions[size] = [metadata.width, metadata.height];
    }
    expect(dimensions).toEqual({ thumbnail: [288, 288], medium: [800, 1600], full: [800, 1600] });
    const fullImage = await downloadImage(imagePath);
    expect(Math.max(...(await readPixel(fullImage, 400, 10)))).toBeLessThan(10);
    expect(Math.min(...(await readPixel(fullImage, 400, 1590)))).toBeGreaterThan(245);
  });

  test('puts black text on a transparent PNG on an opaque white background', async () => {
    const png = await createCanvas(50, 50, 'black')
      .extend({ right: 50, background: { r: 0, g: 0, b: 0, alpha: 0 } })
      .png()
      .toBuffer();
    const image = await downloadImage(await uploadImage(testServer, member, png));
    expect(await sharp(image).metadata()).toMatchObject({ hasAlpha: false, width: 100 });
    expect(Math.max(...(await readPixel(image, 10, 25)))).toBeLessThan(10);
    expect(Math.min(...(await readPixel(image, 90, 25)))).toBeGreaterThan(245);
  });

  test('gives the post the dimensions and a thumbhash of the image', async () => {
    const photo = await createCanvas(3200, 1800, 'red').jpeg().toBuffer();
    const imagePath = await uploadImage(testServer, member, photo);
    const post = await publishPost(testServer, member, { imagePath });
    expect(post).toMatchObject({ imagePath, imageWidth: 1600, imageHeight: 900 });
    const { r, g } = thumbHashToAverageRGBA(Buffer.from(post.imageThumbhash, 'base64'));
    expect(r - g).toBeGreaterThan(0.9);
    expect((await sharp(await downloadImage(imagePath, 'medium')).metadata()).width).toBe(960);
  });

  test('keeps the thumbnail of pure noise within 20 KB', async () => {
    const { files } = await processImage(await createNoise(288, 288).png().toBuffer());
    expect(files.thumbnail.length).toBeLessThanOrEqual(20_000);
  });

  test.each([
    ['a CMYK JPEG', createCanvas().toColorspace('cmyk').jpeg(), 40, 30],
    ['a progressive JPEG', createCanvas().jpeg({ progressive: true }), 40, 30],
    ['a grayscale PNG with alpha', createCanvas().ensureAlpha().toColorspace('b-w').png(), 40, 30],
    ['a 16-bit PNG', createCanvas().toColorspace('rgb16').png(), 40, 30],
    ['a palette PNG', createCanvas().png({ palette: true }), 40, 30],
    ['one pixel', createCanvas(1, 1).png(), 1, 1],
    ['a strip one pixel high', createCanvas(20_000, 1).png(), 1600, 1],
    ['exactly 16 megapixels', createCanvas(4000, 4000).jpeg(), 1600, 1600],
  ])('accepts %s', async (_name, pipeline, width, height) => {
    const image = await processImage(await pipeline.toBuffer());
    expect([image.width, image.height]).toEqual([width, height]);
    const [, green] = await readPixel(image.files.full, 0, 0);
    expect(Math.abs(green - 128)).toBeLessThan(25);
  });

  test('rejects images beyond the decode queue and finishes the rest', async () => {
    const photo = await createCanvas().jpeg().toBuffer();
    const results = await Promise.allSettled(Array.from({ length: 30 }, () => processImage(photo)));
    const outcomes = results.map((result) => result.reason?.reason ?? result.status);
    expect(outcomes.slice(0, 16)).toEqual(Array(16).fill('fulfilled'));
    expect(outcomes.slice(18)).toEqual(Array(12).fill('overloaded'));
  });
});

describe('rejections', () => {
  async function truncateImage(pipeline) {
    const bytes = await pipeline.toBuffer();
    return bytes.subarray(0, bytes.length / 2);
  }

  async function createPngDeclaringSize(edgePixels) {
    const png = await createCanvas().png().toBuffer();
    png.writeUInt32BE(edgePixels, 16);
    png.writeUInt32BE(edgePixels, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  test.each([
    ['HEIC bytes', () => '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 415, /JPEG or PNG/],
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg"/>', 415, /JPEG or PNG/],
    ['an empty file', () => '', 400, /empty/],
    ['a truncated JPEG', () => truncateImage(createNoise(200, 200).jpeg()), 400, /truncated/],
    ['a truncated PNG', () => truncateImage(createNoise(200, 200).png()), 400, /truncated/],
    ['a small PNG of huge dimensions', () => createPngDeclaringSize(50_000), 413, /50000 x 50000/],
    ['one byte over 5 MB', () => Buffer.alloc(MAX_IMAGE_BYTES + 1), 413, /5 MB/],
    ['8 MB', () => Buffer.alloc(8 * 1024 * 1024), 413, /5 MB/],
  ])('rejects %s sent as image/jpeg', async (_name, createBytes, status, messagePattern) => {
    const response = await sendUpload(createUploadForm(await createBytes()));
    expect(response).toMatchObject({ status });
    expect(response.body.message).toMatch(messagePattern);
  });

  test('accepts exactly 5 MB, whatever type the part declares', async () => {
    const paddedJpeg = Buffer.concat([await createCanvas().jpeg().toBuffer()], MAX_IMAGE_BYTES);
    const response = await sendUpload(createUploadForm(paddedJpeg, 'application/octet-stream'));
    expect(response.status).toBe(201);
  });

  test('names the cause when the body is not a form with the field "file"', async () => {
    const otherField = await sendUpload(createUploadForm('bytes', 'image/png', 'photo'));
    expect(otherField).toMatchObject({ status: 400 });
    expect(otherField.body.message).toContain('"file"');
    expect((await sendUpload({ file: 'bytes' })).status).toBe(415);
    expect((await sendUpload(undefined)).status).toBe(415);
  });

  test('responds to a form that is cut at any byte with 400', async () => {
    const form =
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc\r\n--';
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };
    for (let length = 0; length <= form.length; length++) {
      expect((await sendUpload(form.slice(0, length), headers)).status).toBe(400);
    }
    expect((await sendUpload(form, { 'content-type': 'multipart/form-data' })).status).toBe(400);
  });

  test.each(['jpeg', 'png'])('decodes or rejects a %s with corrupted bytes', async (format) => {
    const original = await createCanvas().extend(8).toFormat(format).toBuffer();
    const edits = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { minLength: 1 });
    const property = fc.asyncProperty(edits, async (byteEdits) => {
      const bytes = Buffer.from(original);
      for (const [offset, value] of byteEdits) bytes[offset] = value;
      const statusCode = await processImage(bytes).then(
        () => 201,
        (error) => error.statusCode,
      );
      expect([201, 400, 413, 415]).toContain(statusCode);
    });
    await fc.assert(property, { seed: 4, numRuns: 150 });
  });

  test('allows a member 40 uploads in 24 hours', async () => {
    const photo = await createCanvas().jpeg().toBuffer();
    for (let index = 0; index < 40; index++) await uploadImage(testServer, member, photo);
    expect(await sendUpload(createUploadForm(photo))).toMatchObject({
      status: 429,
      body: { message: 'You can upload 40 photos in 24 hours. Try again in 24 hours.' },
    });
    await ageRateLimits(testServer, 24 * 3600);
    await uploadImage(testServer, member, photo);
  });
});

test('the server waits for an upload as long as the app does', () => {
  expect(testServer.server.server.requestTimeout).toBe(UPLOAD_TIMEOUT_MS);
});
