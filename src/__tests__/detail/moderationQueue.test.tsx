import { act, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createPost } from '../feed/feedSupport';
import { testUser } from '../support/apiStub';
import { renderApp } from '../support/renderApp';

const route = 'GET /moderation/reports';
const item = {
  post: createPost(1),
  authorJoinedAt: '2026-09-01T09:00:00.000Z',
  isReported: true,
  isAutoHidden: false,
  isEditedWhileHidden: false,
  reportCount: 1,
  reasonCounts: { spam: 1, offensive: 0, false_info: 0, other: 0 },
  reportNotes: [],
  reportedVersions: [],
};

const pullToRefresh = () =>
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

test('the queue retries, refreshes on a pull, and keeps its rows when a refresh fails', async () => {
  const { api } = await renderApp({
    user: { ...testUser, isModerator: true },
    routes: { [route]: 'timeout' },
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Profile' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Moderation queue/ }));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.setRoute(route, { body: { items: [], nextCursor: null } });
  await userEvent.press(retryButton);
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();

  api.setRoute(route, { body: { items: [item], nextCursor: null } });
  await pullToRefresh();
  expect(await screen.findByText(item.post.title)).toBeOnTheScreen();

  api.setRoute(route, 'unreachable');
  await pullToRefresh();
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText(item.post.title)).toBeOnTheScreen();
});
