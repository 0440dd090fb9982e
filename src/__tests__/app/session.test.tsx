import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { apiClient } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessage';
import { markPostOpened } from '../../store/readingStore';
import { addRecentSearch } from '../../store/recentSearchStore';
import { useSessionStore } from '../../store/sessionStore';
import { createErrorResponse, testConfig, testUser } from '../support/apiStub';
import { renderApp, secureItems, testToken } from '../support/renderApp';
import { findActiveTab } from '../support/userActions';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const findSignIn = () => screen.findByLabelText('University e-mail');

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

    expect(await findActiveTab('Home')).toBeOnTheScreen();
  });

  test('the rules and the contact address read after a cold start without a connection', async () => {
    const { api, restart } = await renderApp();
    await screen.findByText(/^No posts yet/);
    api.isReachable = false;
    await restart();

    fireEvent.press(await screen.findByLabelText('Profile'));
    fireEvent.press(await screen.findByText('Community rules and contact'));

    expect(await screen.findByText(testConfig.contactEmail)).toBeOnTheScreen();
  });

  test('a cold start replaces the stored community settings', async () => {
    const { api, restart } = await renderApp({ user: null });
    await screen.findByText(/Example University/);
    api.setRoute('GET /config', { body: { ...testConfig, communityName: 'Renamed College' } });
    await restart();

    expect(await screen.findByText(/Renamed College/)).toBeOnTheScreen();
  });

  test('the file of a data export is removed when the session ends', async () => {
    await renderApp({
      routes: {
        'GET /me/export': { body: { user: testUser } },
        'GET /expired': createErrorResponse('invalid_session'),
      },
    });
    fireEvent.press(await screen.findByLabelText('Profile'));
    fireEvent.press(await screen.findByText('Account and data'));
    fireEvent.press(await screen.findByText('Export my data'));
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const exportFile = new File(jest.mocked(shareAsync).mock.lastCall[0]);
    expect(exportFile.exists).toBe(true);

    await expect(apiClient.get('/expired')).rejects.toThrow();

    await findSignIn();
    expect(exportFile.exists).toBe(false);
  });

  test('a 401 returns to Sign-in and removes the token', async () => {
    await renderApp({ routes: { 'GET /me': createErrorResponse('invalid_session') } });

    await findSignIn();
    expect(secureItems.size).toBe(0);
  });

  test('signing out erases opened posts, searches and the address from the phone', async () => {
    const readStorage = async () =>
      String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    const privateValues = ['opened-post', 'counselling', testUser.email];
    await renderApp();
    markPostOpened('opened-post');
    addRecentSearch('counselling');
    for (const value of privateValues) expect(await readStorage()).toContain(value);

    await signOutFromProfile();

    for (const value of privateValues) expect(await readStorage()).not.toContain(value);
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

    expect(message).toMatch(/suspended until .* Mar 2099.*Repeated spam$/s);
    expect(useSessionStore.getState().user.suspension).toEqual(suspension);
  });
});
