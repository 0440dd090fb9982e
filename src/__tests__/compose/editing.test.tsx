import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { renderApp } from '../support/renderApp';
import { enterText, pressControl } from '../support/userActions';
import { addPhoto, createPostResponse, title } from './composeActions';

const changedTitle = 'Spring jazz night';

async function openEditor() {
  await pressControl(new RegExp(`^${title}`));
  await pressControl('Edit');
}

async function renderChangedEditor() {
  const postResponse = createPostResponse({});
  const app = await renderApp({
    routes: {
      'GET /posts': { body: { items: [postResponse.body], nextCursor: null } },
      'GET /posts/post-1': postResponse,
      'PATCH /posts/post-1': postResponse,
      'POST /media': { body: { imagePath: '/media/upload-1' } },
    },
  });
  await openEditor();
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
