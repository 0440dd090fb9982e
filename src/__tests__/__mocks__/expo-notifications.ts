// Jest applies this to every test. The preset's mock returns a promise from the synchronous
// `getLastNotificationResponse`.

const createSubscription = () => ({ remove: jest.fn() });

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted' };
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
export const addPushTokenListener = jest.fn(createSubscription);
export const clearLastNotificationResponse = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const getPermissionsAsync = jest.fn(async () => ({
  status: 'undetermined',
  canAskAgain: true,
}));
export const requestPermissionsAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
