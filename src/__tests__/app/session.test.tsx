import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { apiClient } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessage';
import { useNetworkStore } from '../../store/networkStore';
import { useSessionStore } from '../../store/sessionStore';
import { createErrorResponse, testUser } from '../support/apiStub';
import { emitNetInfoState, renderApp, secureItems, testToken } from '../support/renderApp';

const findSignIn = () => screen.findByLabelText('University e-mail');
const getIsOffline = () => useNetworkStore.getState().isOffline;

async function signOutFromProfile() {
  fireEvent.press(await screen.findByLabelText('Profile'));
  fireEvent.press(await screen.findByText('Sign out'));
  fireEvent.press(await screen.findByLabelText('Sign out'));
  await findSignIn();
}

describe('session', () => {
  test('a cold start opens Home without a connection', async () => {
    const { api, restart } = await renderApp();
    api.isReachable = false;
    await restart();

    expect(await screen.findByRole('tab', { name: /^Home/, selected: true })).toBeOnTheScreen();
  });

  test('a 401 returns to Sign-in and removes the token', async () => {
    await renderApp({ routes: { 'GET /me': createErrorResponse('invalid_session') } });

    await findSignIn();
    expect(secureItems.size).toBe(0);
  });

  test('signing out offline clears cached images, and revokes the token after a restart', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    const { api, restart, setOffline } = await renderApp();
    await setOffline(true);
    await signOutFromProfile();
    expect(clearDiskCache).toHaveBeenCalled();

    api.isReachable = true;
    await restart();
    await findSignIn();
    await waitFor(() => expect(secureItems.size).toBe(0));
    expect(api.getRequests('DELETE /auth/session')[0].headers.Authorization).toBe(
      `Bearer ${testToken}`,
    );
  });

  test.each([
    ['a success', { body: { isLiked: true } }],
    ['a 401', createErrorResponse('invalid_session')],
  ])('%s that arrives after sign-out is discarded', async (_, lateResponse) => {
    let sendResponse;
    await renderApp({
      routes: { 'GET /late': () => new Promise((resolve) => (sendResponse = resolve)) },
    });
    const request = apiClient.get('/late');
    await signOutFromProfile();
    sendResponse(lateResponse);

    await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
  });

  test('a suspension refreshes the user, and its error says why and until when', async () => {
    const suspension = { until: '2099-03-15T12:00:00.000Z', reason: 'Repeated spam' };
    const { api } = await renderApp({
      routes: { 'PUT /posts/:id/like': createErrorResponse('suspended') },
    });
    await screen.findByText(/^No posts yet/);
    api.setRoute('GET /me', { body: { ...testUser, suspension } });

    const message = await apiClient.put('/posts/1/like').catch(getErrorMessage);

    expect(message).toMatch(/suspended until .* Mar 2099.*Repeated spam$/);
    expect(useSessionStore.getState().user.suspension).toEqual(suspension);
  });
});

describe('network', () => {
  afterEach(() => jest.useRealTimers());

  test('stays online when netinfo says unreachable while the API answers', async () => {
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
    [{ status: 502, body: '<html>Bad Gateway</html>' }, 'Something went wrong. Try again.'],
    [
      { status: 400, body: { reason: 'added_in_a_later_release' } },
      'Something went wrong. Try again.',
    ],
  ])('stays online and explains the failure %j', async (response, expectedMessage) => {
    await renderApp({ user: null, routes: { 'GET /failure': response } });

    expect(await apiClient.get('/failure').catch(getErrorMessage)).toBe(expectedMessage);
    expect(getIsOffline()).toBe(false);
  });
});
