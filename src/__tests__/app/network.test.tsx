import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';

import { apiClient } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessage';
import { startNetworkMonitor, useNetworkStore } from '../../store/networkStore';
import { createPosts, pullToRefresh, renderFeed } from '../feed/feedSupport';
import { stubApi } from '../support/apiStub';
import { emitNetInfoState, renderApp } from '../support/renderApp';

const getIsOffline = () => useNetworkStore.getState().isOffline;

function createHtmlResponse(status) {
  return { status, headers: { 'content-type': 'text/html' }, body: '<html>Proxy</html>' };
}

afterEach(() => jest.useRealTimers());

test('stays online when netinfo says unreachable while the API responds', async () => {
  const { api } = await renderApp({ user: null });
  await emitNetInfoState({ isConnected: true, isInternetReachable: false });

  expect(api.getRequests('GET /health')).toHaveLength(1);
  expect(getIsOffline()).toBe(false);
  expect(jest.mocked(configureNetInfo).mock.lastCall[0].reachabilityUrl).toBe(
    'http://127.0.0.1/health',
  );
});

test('goes offline and recovers without any report from netinfo', async () => {
  jest.useFakeTimers();
  const { api } = await renderApp({ user: null });
  api.isReachable = false;
  await expect(apiClient.get('/config')).rejects.toMatchObject({ kind: 'unreachable' });
  await waitFor(() => expect(getIsOffline()).toBe(true));

  api.isReachable = true;
  await act(async () => jest.advanceTimersByTime(3000));
  expect(getIsOffline()).toBe(false);
});

test.each([
  ['timeout', 'The server is taking too long to answer. Try again.'],
  [createHtmlResponse(502), 'Quadwire is unavailable right now. Try again in a moment.'],
  [
    { status: 400, body: { reason: 'added_in_a_later_release' } },
    'Something went wrong. Try again.',
  ],
])('stays online and explains the failure %j', async (response, expectedMessage) => {
  await renderApp({ user: null, routes: { 'GET /failure': response } });

  expect(await apiClient.get('/failure').catch(getErrorMessage)).toBe(expectedMessage);
  expect(getIsOffline()).toBe(false);
});

test.each([502, 503, 504, 401, 200])(
  'shows the saved posts offline while a proxy responds with its own %i page',
  async (status) => {
    const { api } = await renderFeed(createPosts(1));
    api.setRoute('GET /:path', createHtmlResponse(status));

    await pullToRefresh();

    expect(await screen.findByText('Offline — showing saved posts')).toBeOnTheScreen();
    expect(screen.getByText('Post 1')).toBeOnTheScreen();
  },
);

test('a monitor that starts offline probes the server', async () => {
  jest.useFakeTimers();
  const api = stubApi({ 'GET /health': {} });
  useNetworkStore.setState({ isOffline: true });

  const stopMonitor = startNetworkMonitor(jest.fn());
  await jest.advanceTimersByTimeAsync(3000);
  stopMonitor();

  expect(api.getRequests('GET /health')).toHaveLength(1);
});

test('goes offline although an earlier request gets a response during the probe', async () => {
  let sendResponse;
  const { api } = await renderApp({
    user: null,
    routes: { 'GET /earlier': () => new Promise((resolve) => (sendResponse = resolve)) },
  });
  const earlierRequest = apiClient.get('/earlier');
  api.setRoute('GET /health', async () => {
    sendResponse({});
    await earlierRequest;
    return 'unreachable';
  });

  await emitNetInfoState({ isConnected: false, isInternetReachable: false });

  await waitFor(() => expect(getIsOffline()).toBe(true));
});
