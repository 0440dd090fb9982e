import { screen } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { pressControl, pressTab } from '../support/userActions';
import {
  createPostResponse,
  fillRequiredFields,
  renderSubmit,
  stubPhotoLibrary,
  title,
} from './composeActions';

const pickedResult = { canceled: false, assets: [{ uri: 'file:///mock/cache/picked' }] };

/** Opens the picker, and restarts the app behind it as Android does when memory is low. */
async function pickAcrossRestart(app, pendingResult) {
  stubPhotoLibrary();
  jest.mocked(launchImageLibraryAsync).mockReturnValue(new Promise(() => {}));
  await pressControl('Add a photo');
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce(pendingResult);
  await app.restart();
}

test('reopens Submit with the draft and the photo', async () => {
  const app = await renderSubmit();
  await fillRequiredFields();
  await pickAcrossRestart(app, pickedResult);

  expect(await screen.findByLabelText('Your photo')).toBeOnTheScreen();
  await pressControl('Publish');
  expect(app.api.getRequests('POST /posts')).toMatchObject([
    { body: { title, imagePath: '/media/upload-1' } },
  ]);
});

test('reopens Edit with the photo', async () => {
  const items = [createPostResponse({}).body];
  const app = await renderSubmit({
    routes: { 'GET /posts': { body: { items, nextCursor: null } } },
  });
  await pressTab('Home');
  await pressControl(new RegExp(`^${title}`));
  await pressControl('Edit');
  await pickAcrossRestart(app, pickedResult);

  expect(await screen.findByLabelText('Your photo')).toBeOnTheScreen();
  expect(screen.getByText('Edit post')).toBeOnTheScreen();
});

test('stays on Home if no photo was picked', async () => {
  await pickAcrossRestart(await renderSubmit(), null);

  expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});
