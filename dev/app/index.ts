/* eslint-disable @typescript-eslint/no-require-imports -- Each root loads modules that exist only on its platform. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

registerRootComponent(
  Platform.OS === 'web' ? require('./browser-root').BrowserRoot : require('./phone-root').PhoneRoot,
);
