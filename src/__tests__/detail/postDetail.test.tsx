import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { createPost } from '../feed/feedSupport';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

async function renderPostDetail(fields, services = {}) {
  const post = createPost(1, fields);
  await renderApp({
    services,
    routes: {
      'GET /posts': { body: { items: [post], nextCursor: null } },
      [`GET /posts/${post.id}`]: { body: post },
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(post.title) }));
  await screen.findByTestId('post-detail');
}

test('says so when no app can open a link', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no activity for the intent'));
  await renderPostDetail({ body: 'Write to box@example.edu for tickets.' });

  await userEvent.press(await screen.findByRole('link', { name: 'box@example.edu' }));

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:box@example.edu');
  expect(await screen.findByText('No app on this phone can open that link.')).toBeOnTheScreen();
});

test('explains a calendar that is denied or missing', async () => {
  const openEventEditor = jest
    .fn()
    .mockResolvedValueOnce('denied')
    .mockRejectedValueOnce(new Error('no activity for the intent'));
  await renderPostDetail(
    { category: 'event', eventStart: '2040-01-13T18:30:00.000Z' },
    { calendarService: { openEventEditor } },
  );

  await pressControl('Add to calendar');
  expect(await screen.findByText(/Allow Quadwire to use Calendars/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Add to calendar')).toBeEnabled());
  await pressControl('Add to calendar');
  expect(await screen.findByText(/Check that a calendar app is installed/)).toBeOnTheScreen();
});

test('only the image viewer loads the full size of an image', async () => {
  const listImageUris = () =>
    screen.getAllByTestId('post-image').map(({ props }) => props.source[0].uri);
  await renderPostDetail({ imagePath: '/media/1', imageWidth: 1000, imageHeight: 1600 });
  await screen.findByRole('button', { name: 'View photo full screen' });
  expect(new Set(listImageUris())).toEqual(new Set(['http://127.0.0.1/media/1?size=medium']));

  await pressControl('View photo full screen');

  await waitFor(() => expect(listImageUris()).toContain('http://127.0.0.1/media/1?size=full'));
});

test('a swipe down closes the image viewer', async () => {
  await renderPostDetail({ imagePath: '/media/1', imageWidth: 1000, imageHeight: 1600 });
  await pressControl('View photo full screen');
  await screen.findByRole('button', { name: 'Zoom in' });

  await act(async () => screen.UNSAFE_getByType(ResumableZoom).props.onSwipe('down'));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull());
});

test('the report sheet replaces the menu', async () => {
  await renderPostDetail({});

  await pressControl('More actions');
  await pressControl('Report post');

  expect(await screen.findByText('Report this post')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report post' })).toBeNull();
});
