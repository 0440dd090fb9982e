import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createErrorResponse } from '../support/apiStub';
import { enterText, pressControl, pressTab } from '../support/userActions';
import {
  addPhoto,
  createPostResponse,
  fillRequiredFields,
  renderSubmit,
  title,
} from './composeActions';

test('sends one request for two taps in one frame', async () => {
  const { api } = await renderSubmit();
  await fillRequiredFields();
  await addPhoto();
  const button = screen.getByRole('button', { name: 'Publish' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(api.getRequests('POST /media')).toHaveLength(1);
  expect(api.getRequests('POST /posts')).toHaveLength(1);
});

test('repeats the same request after a timeout and a restart, without a second upload', async () => {
  const { api, restart } = await renderSubmit({ routes: { 'POST /posts': 'timeout' } });
  await fillRequiredFields();
  await addPhoto();
  await pressControl('Publish');
  await restart();
  await pressTab('Submit');
  await pressControl('Publish');

  const [firstRequest, secondRequest] = api.getRequests('POST /posts');
  expect(firstRequest.headers['Idempotency-Key']).toEqual(expect.any(String));
  expect(secondRequest).toEqual(firstRequest);
  expect(api.getRequests('POST /media')).toHaveLength(1);
});

test('uses a new idempotency key for the next post', async () => {
  const { api } = await renderSubmit();
  await fillRequiredFields();
  await pressControl('Publish');
  await pressControl('Back');
  await pressTab('Submit');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  await fillRequiredFields();
  await pressControl('Publish');

  const keys = api.getRequests('POST /posts').map(({ headers }) => headers['Idempotency-Key']);
  expect(new Set(keys).size).toBe(2);
});

test('uploads the photo again if the earlier upload has expired', async () => {
  const { api } = await renderSubmit({ routes: { 'POST /posts': 'timeout' } });
  await fillRequiredFields();
  await addPhoto();
  await pressControl('Publish');
  api.setRoute('POST /posts', (request) =>
    request.body.imagePath === '/media/upload-1'
      ? createErrorResponse('invalid_image', { fieldErrors: { imagePath: 'Expired' } })
      : createPostResponse(request.body),
  );
  await pressControl('Publish');

  expect(api.getRequests('POST /posts').at(-1).body.imagePath).toBe('/media/upload-2');
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test("keeps the server's field error on its field until the next change", async () => {
  const rejection = createErrorResponse('invalid_request', {
    fieldErrors: { title: 'Rejected title' },
  });
  await renderSubmit({ routes: { 'POST /posts': rejection } });
  await fillRequiredFields();
  await pressControl('Publish');
  await act(async () => fireEvent(screen.getByLabelText('Story'), 'blur'));
  expect(screen.getByLabelText('Title')).toHaveProp('accessibilityHint', 'Rejected title');

  await enterText('Title', 'Another title');
  expect(screen.queryByText('Rejected title')).toBeNull();
});

describe('after the member has left for another tab', () => {
  async function publishAndLeave(route, response) {
    let sendResponse;
    await renderSubmit({
      routes: { [route]: () => new Promise((resolve) => (sendResponse = resolve)) },
    });
    await fillRequiredFields();
    await addPhoto();
    await pressControl('Publish');
    await pressTab('Home');
    await act(async () => sendResponse(response));
  }

  test('shows that the upload failed', async () => {
    await publishAndLeave('POST /media', 'timeout');

    expect(await screen.findByText('Image upload failed, try again')).toBeOnTheScreen();
  });

  test('defers the conflict dialog until Submit is shown again', async () => {
    const conflict = createErrorResponse('idempotency_conflict', { postId: 'post-1' });
    await publishAndLeave('POST /posts', conflict);
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);

    await pressTab('Submit');

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  });
});
