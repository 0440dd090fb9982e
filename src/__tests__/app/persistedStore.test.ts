import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { createDeviceStore, createUserStore, getUserStorageKey } from '../../store/persistedStore';

const initialState = { text: '' };
const onWriteError = jest.fn();
const plainStore = createUserStore({ name: 'plain', version: 2, initialState, onWriteError });
const migratingStore = createUserStore({
  name: 'migrating',
  version: 2,
  initialState,
  fromStored: (stored, storedVersion) =>
    storedVersion === 1 ? { text: stored.lines.join('\n') } : stored,
});
const stores = [plainStore, migratingStore];

const getTexts = () => stores.map((store) => store.getState().text);
const setTexts = (text) => stores.forEach((store) => store.setState({ text }));

const loadUserStores = (userId) =>
  Promise.all(stores.map(({ persistence }) => persistence.load(userId)));
const unloadUserStores = (endedPeriod) =>
  Promise.all(stores.map(({ persistence }) => persistence.unload(endedPeriod === 'account')));

afterEach(() => unloadUserStores('account'));

test('in any sequence of sessions, a member gets back only their own state', async () => {
  const sessionArbitrary = fc.record({
    userId: fc.constantFrom('1', '2', '12'),
    text: fc.option(fc.string({ unit: 'binary' })),
    endedPeriod: fc.constantFrom('session', 'account'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(sessionArbitrary), async (sessions) => {
      await AsyncStorage.clear();
      const expectedTexts = { 1: '', 2: '', 12: '' };
      for (const { userId, text, endedPeriod } of sessions) {
        await loadUserStores(userId);
        expect(getTexts()).toEqual([expectedTexts[userId], expectedTexts[userId]]);
        if (text !== null) setTexts((expectedTexts[userId] = text));

        await unloadUserStores(endedPeriod);
        if (endedPeriod === 'account') expectedTexts[userId] = '';
        expect(getTexts()).toEqual(['', '']);
        setTexts('written after the session ended');
      }
    }),
    { seed: 1 },
  );
});

test.each([
  ['truncated JSON', '{"version":2,"sta'],
  ['null', 'null'],
  ['another shape', '{"version":1,"state":{"lines":7}}'],
])('a stored value that is %s is discarded, and other stores load', async (_, storedValue) => {
  await loadUserStores('1');
  setTexts('draft');
  await unloadUserStores('session');
  await AsyncStorage.setItem(getUserStorageKey('1', 'migrating'), storedValue);

  await loadUserStores('1');

  expect(getTexts()).toEqual(['draft', '']);
});

test('state of an earlier version is kept, and converted if the store has a migration', async () => {
  await AsyncStorage.multiSet([
    [getUserStorageKey('1', 'plain'), '{"version":1,"state":{"text":"draft"}}'],
    [getUserStorageKey('1', 'migrating'), '{"version":1,"state":{"lines":["a","b"]}}'],
  ]);

  await loadUserStores('1');

  expect(getTexts()).toEqual(['draft', 'a\nb']);
});

test('a failed write is reported and the state stays in memory', async () => {
  await loadUserStores('1');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  plainStore.setState({ text: 'draft' });
  await new Promise(setImmediate);

  expect(onWriteError).toHaveBeenCalledTimes(1);
  expect(plainStore.getState().text).toBe('draft');
});

test('a device store loads without a write, and writes each change', async () => {
  const store = createDeviceStore({ name: 'device', version: 1, initialState });
  await AsyncStorage.setItem('quadwire:device', '{"state":{"text":"stored"},"version":1}');
  jest.mocked(AsyncStorage.setItem).mockClear();

  expect(await store.load()).toEqual({ text: 'stored' });
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();

  store.setState({ text: 'changed' });
  expect(await store.load()).toEqual({ text: 'changed' });
});
