import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { getFormValues } from '../../utils/postFormValues';
import { testUser } from '../support/apiStub';
import { renderApp } from '../support/renderApp';
import { enterText, pressControl } from '../support/userActions';
import { addPhoto, createPostResponse, title } from './composeActions';

const changedTitle = 'Spring jazz night';

async function openEditor() {
  await pressControl(new RegExp(`^${title}`));
  await pressControl('Edit');
}

async function renderEditor(postFields = {}) {
  const postResponse = createPostResponse(postFields);
  const app = await renderApp({
    routes: {
      'GET /posts': { body: { items: [postResponse.body], nextCursor: null } },
      'GET /posts/post-1': postResponse,
      'PATCH /posts/post-1': postResponse,
      'POST /media': { body: { imagePath: '/media/upload-1' } },
    },
  });
  await openEditor();
  return app;
}

async function renderChangedEditor() {
  const app = await renderEditor();
  await enterText('Title', changedTitle);
  await addPhoto();
  const photoFile = new File(screen.getByLabelText('Your photo').props.source[0].uri);
  return { ...app, photoFile };
}

test('restores text and photo after the app is unmounted, as when Android destroys it', async () => {
  const { restart, photoFile } = await renderChangedEditor();

  await restart();
  await openEditor();

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(changedTitle);
  expect(photoFile.exists).toBe(true);
});

test.each([[['Save']], [['Back', 'Discard changes']]])(
  'erases the stored changes and their photo after %j',
  async (controlNames) => {
    const { photoFile } = await renderChangedEditor();

    for (const name of controlNames) await pressControl(name);
    await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
    await pressControl('Edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(title);
    expect(photoFile.exists).toBe(false);
  },
);

test.each([
  ['unchanged', null, 0],
  ['edited elsewhere', '2027-01-07T12:00:00.000Z', 1],
])(
  'opens the changes that release 1.0.0 stored for a post that is %s',
  async (_state, editedAt, expectedConflictCount) => {
    const values = { ...getFormValues(createPostResponse({}).body), title: changedTitle };
    await AsyncStorage.setItem(
      `quadwire:user:${testUser.id}:unsavedEdit`,
      JSON.stringify({ version: 1, state: { edit: { id: 'post-1', editedAt: null, values } } }),
    );
    await renderEditor({ editedAt });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(changedTitle);
    expect(screen.queryAllByText('Keep mine')).toHaveLength(expectedConflictCount);
  },
);
