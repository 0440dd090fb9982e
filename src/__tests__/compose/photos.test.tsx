import { MAX_IMAGE_BYTES } from '@quadwire/contract';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import fc from 'fast-check';

import { nativeDraftImageStorage } from '../../platform/draftImageStorage';
import { importPhoto } from '../../platform/photoImport';
import { nativePhotoLibrary } from '../../platform/photoLibrary';
import { createErrorResponse } from '../support/apiStub';
import { enterText, pressControl } from '../support/userActions';
import {
  addPhoto,
  fillRequiredFields,
  renderSubmit,
  stubPhotoLibrary,
  title,
} from './composeActions';

async function importStubbedPhoto(photo) {
  const encodings = stubPhotoLibrary(photo);
  const asset = await nativePhotoLibrary.pickPhoto();
  const imageKey = await importPhoto(asset, nativeDraftImageStorage, 'user/draft');
  return { imageKey, encodings };
}

test('reduces the long edge to 1600 px, keeps the aspect ratio and never enlarges', async () => {
  const edge = fc.integer({ min: 1, max: 12_000 });
  await fc.assert(
    fc.asyncProperty(edge, edge, async (width, height) => {
      const [output] = (await importStubbedPhoto({ width, height })).encodings;
      const longEdge = Math.max(width, height);
      const scale = Math.min(1, 1600 / longEdge);
      expect(Math.max(output.width, output.height)).toBe(Math.min(longEdge, 1600));
      expect(Math.min(output.width, output.height)).toBeGreaterThanOrEqual(1);
      expect(Math.abs(output.width - width * scale)).toBeLessThan(1);
      expect(Math.abs(output.height - height * scale)).toBeLessThan(1);
    }),
    { seed: 1600 },
  );
});

test.each([
  ['HEIC as JPEG', { mimeType: 'image/heic' }, '.jpeg'],
  ['a small HEIC as JPEG', { mimeType: 'image/heic', width: 800, height: 600 }, '.jpeg'],
  [
    'PNG as PNG, with its transparency',
    { mimeType: 'image/png', byteCounts: { png: MAX_IMAGE_BYTES } },
    '.png',
  ],
])('stores %s', async (_description, photo, expectedExtension) => {
  const { imageKey } = await importStubbedPhoto(photo);
  const file = new File(await nativeDraftImageStorage.getImageUri(imageKey));
  expect(file.extension).toBe(expectedExtension);
});

test('a PNG over 5 MB is tried at smaller sizes, and never as JPEG', async () => {
  const byteCounts = { png: MAX_IMAGE_BYTES + 1 };
  const { encodings } = await importStubbedPhoto({ mimeType: 'image/png', byteCounts });
  expect(encodings).toMatchObject([1600, 1350, 1100].map((width) => ({ width, format: 'png' })));
});

test('rejects a photo that exceeds 5 MB after compression', async () => {
  await renderSubmit();
  stubPhotoLibrary({ byteCounts: { jpeg: MAX_IMAGE_BYTES + 1 } });
  await pressControl('Add a photo');
  expect(await screen.findByText(/over 5 MB/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove photo')).toBeNull();
});

test('links to the settings if photo access is denied, and publishes without a photo', async () => {
  const openAppSettings = jest.fn();
  const { api } = await renderSubmit({ services: { settingsLauncher: { openAppSettings } } });
  const encodings = stubPhotoLibrary({ permissionStatus: 'denied' });
  await pressControl('Add a photo');
  await pressControl('Open settings');
  expect(openAppSettings).toHaveBeenCalledTimes(1);
  expect(encodings).toEqual([]);

  await fillRequiredFields();
  await pressControl('Publish');
  expect(api.getRequests('POST /posts')).toMatchObject([{ body: { title, imagePath: null } }]);
});

test('deletes the file of a removed photo', async () => {
  await renderSubmit();
  await addPhoto();
  const file = new File(screen.getByLabelText('Your photo').props.source[0].uri);
  expect(file.exists).toBe(true);
  await pressControl('Remove photo');
  expect(file.exists).toBe(false);
});

test('validates the description before the upload', async () => {
  const { api } = await renderSubmit();
  await fillRequiredFields();
  await addPhoto();
  await enterText('Describe the photo', 'a'.repeat(301));
  await pressControl('Publish');
  expect(screen.getByText('Use at most 300 characters')).toBeOnTheScreen();
  expect(api.getRequests('POST /media')).toEqual([]);
});

test.each([
  ['timeout', 'Image upload failed, try again'],
  [createErrorResponse('media_unavailable'), 'Image upload failed, try again'],
  [createErrorResponse('unsupported_media_type'), 'Choose a JPEG or PNG photo.'],
  [
    createErrorResponse('rate_limited', { message: 'Try again in 2 hours.' }),
    'Try again in 2 hours.',
  ],
])(
  'creates no post and keeps the draft if the upload ends in %j',
  async (response, expectedMessage) => {
    const { api } = await renderSubmit({ routes: { 'POST /media': response } });
    await fillRequiredFields();
    await addPhoto();
    await pressControl('Publish');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests('POST /posts')).toEqual([]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  },
);
