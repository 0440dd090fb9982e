import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativePushService } from '../../platform/pushService';
import { testConfig, testUser } from '../support/apiStub';
import { renderApp } from '../support/renderApp';
import { emitToken, notifications, setDeviceToken, setPermission } from './notificationsMock';

const subscribedUser = { ...testUser, notifyEvents: true };
const findToggle = (state = {}) =>
  screen.findByRole('switch', { name: /New event notifications/, ...state });
const listSentTokens = (api) => api.getRequests('PUT /me/push-token').map(({ body }) => body.token);

async function renderProfile({ routes = {}, ...options } = {}) {
  const app = await renderApp({
    ...options,
    routes: { 'PUT /me/push-token': { status: 204 }, ...routes },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Profile' }));
  await findToggle();
  return app;
}

test('asks for permission only when the toggle is turned on, then sends the token', async () => {
  const { api } = await renderProfile();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(await findToggle());

  await findToggle({ checked: true, disabled: false });
  expect(api.getRequests('PUT /me/push-token')).toMatchObject([
    { body: { token: 'device-token', platform: Platform.OS } },
  ]);
  expect(api.getRequests('PUT /me')).toMatchObject([{ body: { notifyEvents: true } }]);
});

test.each([true, false])('stays off after a denial with canAskAgain %s', async (canAskAgain) => {
  notifications.requestPermissionsAsync.mockImplementation(async () =>
    setPermission('denied', canAskAgain),
  );
  const openAppSettings = jest.fn();
  const { api } = await renderProfile({ services: { settingsLauncher: { openAppSettings } } });
  fireEvent.press(await findToggle());

  await screen.findByText(/Notifications are turned off/);
  expect(await findToggle()).not.toBeChecked();
  expect(api.getRequests('PUT /me')).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('shows the toggle off on return to the foreground if permission was revoked', async () => {
  setPermission('granted');
  const { api } = await renderProfile({ user: subscribedUser });
  await waitFor(() => expect(listSentTokens(api)).toHaveLength(1));
  expect(await findToggle()).toBeChecked();

  setPermission('denied');
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  expect(await findToggle({ checked: false })).toHaveTextContent(/turned off for Quadwire/);
});

test('sends the token once per session and again when it rotates', async () => {
  setPermission('granted');
  const { api } = await renderProfile({ user: subscribedUser });
  await waitFor(() => expect(listSentTokens(api)).toEqual(['device-token']));

  setDeviceToken('rotated-token');
  await act(async () => emitToken('rotated-token'));
  await waitFor(() => expect(listSentTokens(api)).toEqual(['device-token', 'rotated-token']));
});

test('explains that the device has no token', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not configured'));
  const { api } = await renderProfile();
  fireEvent.press(await findToggle());
  await screen.findByText(/couldn't be set up for notifications/);
  expect(await findToggle({ disabled: false })).not.toBeChecked();
  expect(api.getRequests('PUT /me')).toEqual([]);
});

test('stays off if the server does not receive the token', async () => {
  const { api } = await renderProfile({ routes: { 'PUT /me/push-token': 'timeout' } });
  fireEvent.press(await findToggle());
  await screen.findByText(/taking too long/);
  expect(await findToggle({ disabled: false })).not.toBeChecked();
  expect(api.getRequests('PUT /me')).toEqual([]);
});

test('disables the toggle in a community without push', async () => {
  const routes = { 'GET /config': { body: { ...testConfig, isPushEnabled: false } } };
  await renderProfile({ user: subscribedUser, routes });
  const toggle = await findToggle({ disabled: true, checked: false });
  expect(toggle).toHaveTextContent(/doesn't send notifications/);
});

test('shows the toggle off if the token could not be sent at launch', async () => {
  setPermission('granted');
  await renderProfile({ user: subscribedUser, routes: { 'PUT /me/push-token': 'timeout' } });
  expect(await findToggle({ checked: false })).toHaveTextContent(/couldn't be set up/);
});

test('a blocked "New events" channel turns the toggle off, and the token is still sent', async () => {
  setPermission('granted');
  notifications.setNotificationChannelAsync.mockImplementation(async (id, channel) =>
    id === 'events' ? { importance: notifications.AndroidImportance.NONE } : channel,
  );
  const { api } = await renderProfile({ user: subscribedUser });
  await waitFor(() => expect(listSentTokens(api)).toEqual(['device-token']));
  await findToggle({ checked: Platform.OS === 'ios' });
});

test('returns null if the platform never responds to the token request', async () => {
  jest.useFakeTimers();
  notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
  const token = nativePushService.register();
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  expect(await token).toBeNull();
});
