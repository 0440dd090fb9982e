import { act, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { createPostResponse, title } from '../compose/composeActions';
import { testUser } from '../support/apiStub';
import { renderApp } from '../support/renderApp';
import { enterText, findActiveTab, pressControl, pressTab, tabRole } from '../support/userActions';
import { notifications } from './notificationsMock';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));

const routes = { 'GET /posts/post-1': createPostResponse({}) };
let notificationCount = 0;

function createTap(data = { postId: 'post-1' }) {
  const identifier = `notification-${++notificationCount}`;
  return { notification: { request: { identifier, content: { data } } } };
}

const emitTap = (tap) =>
  act(async () => notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap));

const emitLink = (url) =>
  act(async () => {
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
  });

async function expectPostAboveHome() {
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  await pressControl('Back');
  expect(await findActiveTab('Home')).toBeOnTheScreen();
}

test('shows a notification in the foreground, and opens its post above Home from any screen', async () => {
  await renderApp({ routes });
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  await pressTab('Extra');
  await pressControl('Profile');
  await emitTap(createTap());
  await expectPostAboveHome();
});

test('opens the post once if a cold start delivers the tap twice', async () => {
  const tap = createTap();
  notifications.getLastNotificationResponse.mockReturnValue(tap);
  await renderApp({ routes });
  await expectPostAboveHome();
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();

  await emitTap(tap);
  expect(screen.queryByRole('heading', { name: title })).toBeNull();
});

test('opens each of two notifications that share a collapse key', async () => {
  await renderApp({ routes });
  for (const notificationId of ['1', '2']) {
    const tap = createTap({ notificationId, kind: 'event_changed', postId: 'post-1' });
    tap.notification.request.identifier = 'event_changed:post-1';
    await emitTap(tap);
    await expectPostAboveHome();
  }
});

test('loads the post again if it is already open', async () => {
  const { api } = await renderApp({ routes });
  await emitTap(createTap());
  await screen.findByRole('heading', { name: title });
  await emitTap(createTap());
  await waitFor(() => expect(api.getRequests('GET /posts/post-1')).toHaveLength(2));
});

test.each([
  [{ kind: 'event_deleted', postId: 'post-1' }, 'Activity'],
  [{ kind: 'a_kind_without_a_post' }, 'Activity'],
  [{ kind: 'report_received', postId: 'post-1' }, 'Moderation queue'],
])('a notification with %j opens %s', async (data, name) => {
  const emptyPage = { body: { items: [], nextCursor: null } };
  await renderApp({
    user: { ...testUser, isModerator: true },
    routes: {
      'GET /me/notifications': emptyPage,
      'GET /moderation/reports': emptyPage,
      'GET /moderation/summary': { body: {} },
    },
  });
  await emitTap(createTap(data));
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('opens the post after sign-in', async () => {
  await renderApp({
    user: null,
    routes: {
      ...routes,
      'POST /auth/code': { status: 204 },
      'POST /auth/verify': { body: { token: 'token', user: testUser } },
    },
  });
  await emitTap(createTap());
  await enterText('University e-mail', testUser.email);
  await pressControl('Send code');
  await enterText('Sign-in code', '123456');
  await expectPostAboveHome();
});

test('opens the link that launched the app', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('https://news.example.edu/p/post-1');
  await renderApp({ routes });
  await expectPostAboveHome();
});

test('opens each form of a post link while the app runs', async () => {
  await renderApp({ routes });
  for (const url of [
    'quadwire://p/post-1',
    'https://example.edu/news/p/post-1/?utm_source=chat#top',
  ]) {
    await pressTab('News');
    await emitLink(url);
    await expectPostAboveHome();
  }
});

test('ignores other links and notifications', async () => {
  await renderApp({ routes });
  await emitTap(createTap({ postId: 7 }));
  await emitTap(createTap(null));
  for (const url of [
    'quadwire://',
    'quadwire://p/',
    'quadwire://p/..%2Fme',
    'https://example.edu/?next=/p/post-1',
  ]) {
    await emitLink(url);
  }
  expect(screen.getByRole(tabRole, { name: /^Home/ })).toBeSelected();
});
