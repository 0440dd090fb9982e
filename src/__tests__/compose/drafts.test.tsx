import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { testUser } from '../support/apiStub';
import { enterText, pressControl, pressTab } from '../support/userActions';
import { addPhoto, body, fillRequiredFields, renderSubmit, title } from './composeActions';

const storageKey = `quadwire:user:${testUser.id}:draft`;

/** What release 1.0.0 stores. Never edit it: convert it in the store, and add the new version. */
const version1Draft = {
  version: 1,
  state: {
    draft: {
      values: {
        title: 'Spring concert',
        body: 'The choir sings\nin the chapel.',
        category: 'event',
        eventStart: '2099-04-01T18:00:00.000Z',
        eventEnd: '2099-04-01T20:00:00.000Z',
        eventLocation: 'Chapel',
        imageKey: `${testUser.id}/draft/stored.jpeg`,
        imagePath: null,
        imageAltText: 'The choir',
      },
      idempotencyKey: 'stored-key',
      savedAt: '2027-01-07T12:00:00.000Z',
    },
  },
};

test('restores text and photo after a restart with the cache cleared', async () => {
  const { restart } = await renderSubmit();
  await fillRequiredFields();
  await addPhoto();
  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(storageKey)).not.toContain('file:');

  for (const entry of Paths.cache.list()) entry.delete();
  await restart();
  await pressTab('Submit');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  expect(screen.getByLabelText('Story')).toHaveDisplayValue(body);
  const photo = await screen.findByLabelText('Your photo');
  expect(new File(photo.props.source[0].uri).exists).toBe(true);
});

test('publishes a stored version 1 draft, then erases it and its photo', async () => {
  const { imageKey, ...expectedFields } = version1Draft.state.draft.values;
  const photoFile = new File(Paths.document, 'draft-images', imageKey);
  photoFile.create({ intermediates: true });
  await AsyncStorage.setItem(storageKey, JSON.stringify(version1Draft));
  const { api } = await renderSubmit();

  await pressControl('Publish');

  const [request] = api.getRequests('POST /posts');
  expect(request.body).toEqual({ ...expectedFields, imagePath: '/media/upload-1' });
  expect(request.headers['Idempotency-Key']).toBe('stored-key');
  expect(JSON.parse(await AsyncStorage.getItem(storageKey)).state).toEqual({ draft: null });
  expect(photoFile.exists).toBe(false);
});

test('names the cause if the photo of a draft is missing', async () => {
  const storedDraft = JSON.stringify(version1Draft).replace('stored.jpeg', 'absent.jpeg');
  await AsyncStorage.setItem(storageKey, storedDraft);
  const { api } = await renderSubmit();
  await pressControl('Publish');
  expect(await screen.findByText(/no longer on your phone/)).toBeOnTheScreen();
  expect(api.getRequests('POST /posts')).toEqual([]);
});

test('reports a failed write until a later one succeeds', async () => {
  await renderSubmit();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
  await enterText('Title', title);
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  await enterText('Story', body);
  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});
