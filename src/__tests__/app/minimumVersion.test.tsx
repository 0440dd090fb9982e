import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { testConfig } from '../support/apiStub';
import { renderApp } from '../support/renderApp';
import { findActiveTab, pressControl } from '../support/userActions';

const storeUrls = { ios: 'https://apps.example/ios', android: 'https://apps.example/android' };

function createConfigResponse(minimumAppVersion) {
  const stores = { appStoreUrl: storeUrls.ios, playStoreUrl: storeUrls.android };
  return { body: { ...testConfig, ...stores, minimumAppVersion } };
}

function renderVersion(appVersion, minimumAppVersion) {
  const routes = { 'GET /config': createConfigResponse(minimumAppVersion) };
  return renderApp({ routes, services: { appVersion } });
}

test.each([
  ['1.2.0', '1.2.0'],
  ['1.10.0', '1.9.3'],
  ['1.0.0', undefined],
])('version %s opens under the minimum %s', async (appVersion, minimumAppVersion) => {
  await renderVersion(appVersion, minimumAppVersion);
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.config)).toBeDefined());

  await screen.findByText(/^No posts yet/);
  expect(screen.queryByText('Update Quadwire')).toBeNull();
});

test('an older version links to its store, also offline, and keeps its session', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { api, restart } = await renderVersion('1.9.3', '1.10.0');
  await pressControl('Get the update');
  expect(openUrl).toHaveBeenCalledWith(storeUrls[Platform.OS]);

  api.isReachable = false;
  await restart();
  await screen.findByText('Update Quadwire');

  api.isReachable = true;
  api.setRoute('GET /config', createConfigResponse(null));
  await restart();
  expect(await findActiveTab('Home')).toBeOnTheScreen();
});
