import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { expect, getButton, test } from './support';
import {
  addPhoto,
  createImage,
  listOwnPosts,
  pickFile,
  publishDraft,
  writeDraft,
} from './support/post-form';

let member;

async function loadPublishedImage(backend) {
  const [{ imagePath }] = await listOwnPosts(backend, member);
  return sharp((await backend.sendRequest(member, 'GET', imagePath)).body);
}

test.beforeEach(async ({ backend, openApp }) => {
  member = await backend.createMember();
  await writeDraft(await openApp(member));
});

test('a rotated JPEG with GPS tags is upright and 1600 px before it is uploaded', async ({
  backend,
  page,
}) => {
  const photo = createImage(2400, 1800)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 });
  await addPhoto(page, await photo.jpeg().toBuffer());
  await expect(page.getByRole('img', { name: 'Your photo' })).toHaveJSProperty(
    'naturalHeight',
    1600,
  );
  await publishDraft(page);

  const { width, height, exif } = await (await loadPublishedImage(backend)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('black on a transparent PNG is published as black on white', async ({ backend, page }) => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100"><rect width="100" height="100"/></svg>';
  await addPhoto(page, await sharp(Buffer.from(svg)).png().toBuffer(), 'image/png');
  await publishDraft(page);

  const luminances = await (await loadPublishedImage(backend)).greyscale().raw().toBuffer();
  expect(luminances).toHaveLength(200 * 100);
  expect(luminances.at(0)).toBeLessThan(10);
  expect(luminances.at(-1)).toBeGreaterThan(245);
});

test('the transparent part of a PNG over 5 MB is published as white', async ({ backend, page }) => {
  const raw = { width: 1600, height: 1600, channels: 4 };
  const rowByteCount = raw.width * raw.channels;
  const pixels = randomBytes(rowByteCount * raw.height).fill(0, 0, rowByteCount * 100);
  await addPhoto(
    page,
    await sharp(pixels, { raw }).png({ compressionLevel: 1 }).toBuffer(),
    'image/png',
  );
  await publishDraft(page);

  const luminances = await (await loadPublishedImage(backend)).greyscale().raw().toBuffer();
  expect(luminances.length).toBeGreaterThanOrEqual(1100 * 1100);
  expect(luminances.at(0)).toBeGreaterThan(245);
});

test('an unreadable file is rejected, and another photo can be chosen', async ({ page }) => {
  await pickFile(page, Buffer.from('not an image'), 'image/jpeg');
  await expect(page.getByText("That photo couldn't be added")).toBeVisible();
  await addPhoto(page);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a failed upload creates no post and can be retried', async ({ backend, page }) => {
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await addPhoto(page);
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Image upload failed, try again')).toBeInViewport();
  expect(await listOwnPosts(backend, member)).toEqual([]);

  await publishDraft(page);
  expect(await listOwnPosts(backend, member)).toMatchObject([{ imageWidth: 640 }]);
});

test('a stalled upload shows its progress and can be cancelled', async ({ page }) => {
  // The handler never responds.
  await page.route('**/media', () => {});
  await addPhoto(page);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toBeVisible();

  await getButton(page, 'Cancel upload').click();
  await expect(getButton(page, 'Publish')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await getButton(page, 'Remove photo').click();
  await publishDraft(page);
});
