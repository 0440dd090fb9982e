import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useNetworkStore } from '../../store/networkStore';
import { createErrorResponse, testUser } from '../support/apiStub';
import { renderApp, secureItems } from '../support/renderApp';
import { enterText, findActiveTab, pressControl } from '../support/userActions';

const noConnectionText = 'No connection. Check your network and try again.';
const signInRoutes = {
  'POST /auth/code': { status: 204 },
  'POST /auth/verify': { body: { token: 'new-token', user: testUser } },
};

function renderSignIn(routes = {}, services = {}) {
  return renderApp({ user: null, routes: { ...signInRoutes, ...routes }, services });
}

async function submitEmail(email = testUser.email) {
  await enterText('University e-mail', email);
  await pressControl('Send code');
}

afterEach(() => jest.useRealTimers());

test.each([
  [' 123 456\n', '123456'],
  ['012345', '012345'],
])('signs in with a mixed-case address and the pasted code %j', async (pastedText, code) => {
  const { api } = await renderSignIn();
  await submitEmail(' Student@Example.EDU ');
  await enterText('Sign-in code', pastedText);

  await findActiveTab('Home');
  expect(api.getRequests('POST /auth/verify').map(({ body }) => body)).toEqual([
    { email: 'student@example.edu', code },
  ]);
  expect(secureItems.get('sessionToken')).toBe('new-token');
});

test('rejects an incomplete address without a request', async () => {
  const { api } = await renderSignIn();
  await submitEmail('student@');

  await screen.findByText('Enter your full university e-mail address');
  expect(api.getRequests('POST /auth/code')).toEqual([]);
});

test.each([
  ['invalid_code', "That code isn't right. Check it and try again."],
  ['expired_code', 'That code has expired. Ask for a new one.'],
  ['used_code', 'That code was already used. Ask for a new one.'],
])('explains %s and clears the code', async (reason, expectedText) => {
  await renderSignIn({ 'POST /auth/verify': createErrorResponse(reason) });
  await submitEmail();
  await enterText('Sign-in code', '111111');

  await screen.findByText(expectedText);
  await waitFor(() => expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(''));
  expect(screen.queryByText(/session has ended/)).toBeNull();
});

test.each(['timeout', 'unreachable'])(
  'keeps the address when the request fails: %s',
  async (failure) => {
    await renderSignIn({ 'POST /auth/code': failure });
    await submitEmail();

    await screen.findByText(noConnectionText);
    expect(screen.getByLabelText('University e-mail')).toHaveDisplayValue(testUser.email);
  },
);

test('keeps the code after a timeout, and Sign in sends it again', async () => {
  const { api } = await renderSignIn({ 'POST /auth/verify': 'timeout' });
  await submitEmail();
  await enterText('Sign-in code', '123456');
  await screen.findByText(noConnectionText);

  api.setRoute('POST /auth/verify', signInRoutes['POST /auth/verify']);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled());
  await pressControl('Sign in');
  expect(await findActiveTab('Home')).toBeOnTheScreen();
});

test('offers a new code only after the countdown, and empties the boxes for it', async () => {
  jest.useFakeTimers();
  const { api } = await renderSignIn();
  await submitEmail();
  await screen.findByText('Send a new code in 0:30');

  await act(async () => jest.advanceTimersByTime(24_000));
  expect(screen.getByText('Send a new code in 0:06')).toBeOnTheScreen();
  await act(async () => jest.advanceTimersByTime(6000));
  await enterText('Sign-in code', '123');
  await pressControl('Send a new code');

  await screen.findByText('Send a new code in 0:30');
  expect(api.getRequests('POST /auth/code')).toHaveLength(2);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a restart keeps the code step and its idempotency key, and a sign-in erases them', async () => {
  const { api, restart } = await renderSignIn({ 'POST /auth/verify': 'timeout' });
  await submitEmail();
  await enterText('Sign-in code', '123456');
  await screen.findByText(noConnectionText);

  api.setRoute('POST /auth/verify', signInRoutes['POST /auth/verify']);
  await restart();
  await enterText('Sign-in code', '123456');

  await findActiveTab('Home');
  const keys = api
    .getRequests('POST /auth/verify')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.stringMatching(/.{36}/), keys[0]]);
  expect(api.getRequests('POST /auth/code')).toHaveLength(1);
  expect(await AsyncStorage.getItem('quadwire:signIn')).not.toMatch(
    new RegExp(`${keys[0]}|${testUser.email}`),
  );
});

test('a restart after the code has expired returns to the address', async () => {
  jest.useFakeTimers();
  const { restart } = await renderSignIn();
  await submitEmail();
  await screen.findByLabelText('Sign-in code');

  jest.setSystemTime(Date.now() + 11 * 60_000);
  await restart();

  expect(await screen.findByLabelText('University e-mail')).toHaveDisplayValue(testUser.email);
});

test('asks for the backup code when the server requires it, and keeps a mistyped one', async () => {
  const { restart } = await renderSignIn({
    'POST /auth/verify': ({ body: { code } }) =>
      code === 'BCDFGHJKLMNPQRST'
        ? signInRoutes['POST /auth/verify']
        : createErrorResponse(code === '123456' ? 'backup_code_required' : 'invalid_code'),
  });
  await submitEmail();
  await enterText('Sign-in code', '123456');
  await screen.findByLabelText('Backup code');
  await restart();

  for (const [text, expectedError] of [
    ['bcdf-ghjk-lmnp-qrs', 'Enter the 16 letters at the bottom of the e-mail'],
    ['bcdf-ghjk-lmnp-qrsx', "That code isn't right. Check it and try again."],
  ]) {
    await enterText('Backup code', text);
    await pressControl('Sign in');
    await screen.findByText(expectedError);
    expect(screen.getByLabelText('Backup code')).toHaveDisplayValue(text);
  }
  await enterText('Backup code', 'If the app asks for your backup code, enter BCDF-GHJK-LMNP-QRST');
  await pressControl('Sign in');
  expect(await findActiveTab('Home')).toBeOnTheScreen();
});

test('says to check an address whose mailbox does not exist', async () => {
  await renderSignIn({ 'POST /auth/code': createErrorResponse('undeliverable_email') });
  await submitEmail();

  expect(await screen.findByText(/Check the address/)).toBeOnTheScreen();
});

test.each([
  ['one request', ['POST /auth/code'], false],
  ['every request', ['POST /auth/code', 'GET /health'], true],
])('a 502 for %s is shown as a server error', async (_name, routes, isOffline) => {
  await renderSignIn(Object.fromEntries(routes.map((route) => [route, { status: 502 }])));
  await submitEmail();

  await waitFor(() => expect(useNetworkStore.getState().isOffline).toBe(isOffline));
  await screen.findByText('Quadwire is unavailable right now. Try again in a moment.');
  expect(screen.queryByText(noConnectionText)).toBeNull();
});

test('returns to the code step without a second mail if the address is unchanged', async () => {
  jest.useFakeTimers();
  const { api } = await renderSignIn();
  await submitEmail();
  await pressControl('Change e-mail address');
  await pressControl('Send code');

  await screen.findByLabelText('Sign-in code');
  expect(api.getRequests('POST /auth/code')).toHaveLength(1);
});

if (Platform.OS === 'android') {
  test('Android back returns from the code to the address', async () => {
    await renderSignIn();
    await submitEmail();
    await screen.findByLabelText('Sign-in code');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByLabelText('University e-mail')).toHaveDisplayValue(testUser.email);
  });
}

test('shows the message of a rate limit, and still accepts an earlier code', async () => {
  const message = 'Too many codes. Try again in 40 minutes.';
  await renderSignIn({ 'POST /auth/code': createErrorResponse('rate_limited', { message }) });
  await submitEmail();
  await screen.findByText(message);

  await pressControl('I already have a code');
  await enterText('Sign-in code', '123456');
  expect(await findActiveTab('Home')).toBeOnTheScreen();
});

test('starts at Sign-in, and can sign in, when secure storage throws', async () => {
  const rejectAccess = () => Promise.reject(new Error('keystore is unavailable'));
  await renderSignIn(
    {},
    { tokenStorage: { getItem: rejectAccess, setItem: rejectAccess, removeItem: rejectAccess } },
  );
  await submitEmail();
  await enterText('Sign-in code', '123456');

  expect(await findActiveTab('Home')).toBeOnTheScreen();
});

test('requires a display name in Profile setup, and sends normalized values', async () => {
  const { api } = await renderApp({ user: { ...testUser, displayName: null, faculty: null } });
  await pressControl('Agree and continue');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(api.getRequests('PUT /me')).toEqual([]);

  await enterText('Display name', '  Jazz Society ');
  await pressControl('Agree and continue');
  await findActiveTab('Home');
  expect(api.getRequests('PUT /me')[0].body).toEqual({
    displayName: 'Jazz Society',
    isInitialSetup: true,
  });
});
