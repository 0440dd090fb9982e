import { APP_SCHEME, POST_LINK_SEGMENT } from '@quadwire/contract';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { apiClient } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { lightColors } from '../../theme/colors';
import { stubApi, testConfig } from '../support/apiStub';

const apiUrl = 'https://api.example.edu';

// Loaded outside the test, whose timeout would otherwise include transforming the whole app.
process.env.EXPO_PUBLIC_API_URL = apiUrl;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const RootComponent = registerComponent.mock.lastCall[1]();

function loadAppConfig(variables) {
  Object.assign(process.env, variables);
  let config;
  jest.isolateModules(() => {
    config = require('../../../app.config').default;
  });
  return config;
}

afterAll(() => queryClient.clear());

test('the production entry renders Sign-in on the native services', async () => {
  stubApi({ 'GET /config': { body: testConfig } });

  render(<RootComponent />);

  await screen.findByText("What's happening at Example University");
  expect(screen.getByLabelText('University e-mail')).toBeOnTheScreen();
  expect(apiClient.defaults.baseURL).toBe(apiUrl);
});

test.each(['', 'news.example.edu', 'localhost:3000'])(
  'the app config rejects EXPO_PUBLIC_API_URL=%j',
  (value) => {
    expect(() => loadAppConfig({ EXPO_PUBLIC_API_URL: value })).toThrow(
      /EXPO_PUBLIC_API_URL must be/,
    );
  },
);

test('the app config agrees with the contract and the theme', () => {
  const config = loadAppConfig({ EXPO_PUBLIC_API_URL: apiUrl, PUBLIC_URL: testConfig.publicUrl });

  expect(config).toMatchObject({
    scheme: APP_SCHEME,
    ios: { associatedDomains: ['applinks:news.example.edu'] },
    android: {
      adaptiveIcon: { backgroundColor: lightColors.brandBackground },
      intentFilters: [
        { data: [{ host: 'news.example.edu', pathPrefix: `/${POST_LINK_SEGMENT}/` }] },
      ],
    },
  });
  expect(Object.fromEntries(config.plugins.filter(Array.isArray))['expo-notifications'].color).toBe(
    lightColors.likeIcon,
  );
});
