import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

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

test('refuses an incomplete address without a request', async () => {
  const { api } = await renderSignIn();
  await submitEmail('student@');

  await screen.findByText('Enter your full university e-mail address');
  expect(api.getRequests('POST /auth/code')).toEqual([]);
});

test.each([
  ['invalid_code', "That code isn't right. Check it and try again."],
  ['expired_code', 'That code has expired. Ask for a new one.'],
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

test('offers a new code only after the countdown', async () => {
  jest.useFakeTimers();
  const { api } = await renderSignIn();
  await submitEmail();
  await screen.findByText('Send a new code in 0:30');

  await act(async () => jest.advanceTimersByTime(24_000));
  expect(screen.getByText('Send a new code in 0:06')).toBeOnTheScreen();
  await act(async () => jest.advanceTimersByTime(6000));
  await pressControl('Send a new code');

  await screen.findByText('Send a new code in 0:30');
  expect(api.getRequests('POST /auth/code')).toHaveLength(2);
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
    faculty: null,
  });
});
