import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createPost } from '../feed/feedSupport';
import { testUser } from '../support/apiStub';
import { renderApp } from '../support/renderApp';
import { enterText, pressControl, pressTab } from '../support/userActions';

export const title = 'Winter jazz night';
export const body = 'Three student bands, one long evening.';

export function createPostResponse(fields) {
  return { body: createPost(1, { title, body, author: testUser, ...fields }) };
}

export async function fillRequiredFields() {
  await enterText('Title', title);
  await enterText('Story', body);
}

export async function renderSubmit({ routes = {}, ...options } = {}) {
  let uploadCount = 0;
  const app = await renderApp({
    ...options,
    routes: {
      'POST /media': () => ({ body: { imagePath: `/media/upload-${++uploadCount}` } }),
      'POST /posts': (request) => createPostResponse(request.body),
      'GET /posts/post-1': createPostResponse({}),
      ...routes,
    },
  });
  await pressTab('Submit');
  return app;
}

/** Makes the picker return a photo. Returns the list of encodings that the app then requests. */
export function stubPhotoLibrary({
  width = 4032,
  height = 3024,
  mimeType = 'image/jpeg',
  byteCounts = {},
  permissionStatus = 'undetermined',
} = {}) {
  const encodings = [];
  jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValue({ status: permissionStatus });
  jest
    .mocked(launchImageLibraryAsync)
    .mockClear()
    .mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///mock/cache/picked', mimeType, width: 0, height: 0 }],
    });

  let size = { width, height };
  const createImage = (imageSize) => ({
    ...imageSize,
    release: jest.fn(),
    async saveAsync({ format }) {
      encodings.push({ ...imageSize, format });
      const file = new File(Paths.cache, `encoded.${format}`);
      file.write(new Uint8Array(byteCounts[format] ?? 100));
      return { uri: file.uri };
    },
  });
  const context = {
    release: jest.fn(),
    renderAsync: async () => createImage(size),
    resize(newSize) {
      size = newSize;
      return context;
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return encodings;
}

export async function addPhoto() {
  stubPhotoLibrary();
  await pressControl('Add a photo');
  await screen.findByLabelText('Your photo');
}
