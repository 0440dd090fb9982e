import { DeviceEventEmitter, Networking, Platform } from 'react-native';

// The preset leaves Node's globals in place, and axios looks for XMLHttpRequest when it loads.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
const { apiClient } = require('../../api/client');

const requestId = 1;
/** The message and the timeout flag with which native networking completes the request. */
const nativeTimeout = Platform.select({
  ios: ['The request timed out.', true],
  android: ['timeout'],
});

test.each([
  [nativeTimeout, 'timeout'],
  [['Unable to resolve host'], 'unreachable'],
])('the native failure %j is of kind %s', async (nativeFailure, expectedKind) => {
  jest.spyOn(Networking, 'sendRequest').mockImplementation((...args) => args[8](requestId));

  const request = apiClient.get('http://127.0.0.1/posts');
  await new Promise(setImmediate);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, ...nativeFailure]);

  await expect(request).rejects.toMatchObject({ kind: expectedKind });
});
