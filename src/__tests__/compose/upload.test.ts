import { MAX_IMAGE_BYTES } from '@quadwire/contract';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, Networking } from 'react-native';

import { nativeDraftImageStorage } from '../../platform/draftImageStorage';

// The preset leaves Node's globals in place, and axios looks for XMLHttpRequest when it loads.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
const { apiClient, setApiToken } = require('../../api/client');
const { uploadImage } = require('../../api/services/publishing.service');

test("hands the stored file to native networking through React Native's XMLHttpRequest", async () => {
  const requestId = 1;
  const sendRequest = jest
    .spyOn(Networking, 'sendRequest')
    .mockImplementation((...args) => args[8](requestId));
  const source = new File(Paths.cache, 'encoded.jpeg');
  source.write(new Uint8Array(100));
  await nativeDraftImageStorage.saveImage('user/draft/photo.jpeg', source.uri);
  const formPart = await nativeDraftImageStorage.getFormPart('user/draft/photo.jpeg');
  apiClient.defaults.baseURL = 'http://127.0.0.1';
  setApiToken('session-token');
  const onProgress = jest.fn();

  const upload = uploadImage(formPart, onProgress, new AbortController().signal);

  await waitFor(() => expect(sendRequest).toHaveBeenCalledTimes(1));
  const [method, , url, headers, formData, , , timeoutMs] = sendRequest.mock.calls[0];
  expect([method, url]).toEqual(['POST', 'http://127.0.0.1/media']);
  expect(headers.authorization).toBe('Bearer session-token');
  // Native networking writes the multipart boundary only if the header is absent.
  expect(headers).not.toHaveProperty('content-type');
  expect(formData.getParts()).toMatchObject([
    {
      uri: `${Paths.document.uri}draft-images/user/draft/photo.jpeg`,
      headers: { 'content-disposition': 'form-data; name="file"; filename="photo.jpeg"' },
    },
  ]);
  const slowLinkBytesPerMs = 25;
  expect(timeoutMs).toBeGreaterThan(MAX_IMAGE_BYTES / slowLinkBytesPerMs);

  DeviceEventEmitter.emit('didSendNetworkData', [requestId, 25, 100]);
  expect(onProgress).toHaveBeenLastCalledWith(0.25);
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, 201, {}, url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, '{"imagePath":"/media/7"}']);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
  await expect(upload).resolves.toBe('/media/7');
});
