import * as Notifications from 'expo-notifications';

export const notifications = jest.mocked(Notifications);

export function setPermission(status, canAskAgain = status !== 'denied') {
  notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

export function emitToken(token) {
  notifications.addPushTokenListener.mock.lastCall?.[0]({ data: token });
}

/** Like both native modules, it also emits the token after each request for it. */
export function setDeviceToken(token) {
  notifications.getDevicePushTokenAsync.mockImplementation(async () => {
    setImmediate(() => emitToken(token));
    return { data: token };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission('undetermined');
  setDeviceToken('device-token');
  notifications.requestPermissionsAsync.mockImplementation(async () => setPermission('granted'));
  notifications.setNotificationChannelAsync.mockImplementation(async (_id, channel) => channel);
  notifications.getLastNotificationResponse.mockReturnValue(null);
});
