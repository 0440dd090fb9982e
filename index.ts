import { registerRootComponent } from 'expo';
import { nativeApplicationVersion } from 'expo-application';
import { createElement } from 'react';

import { App } from './App';
import { nativeServices } from './src/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

// The version is null only in a browser.
const services = { ...nativeServices, apiUrl, appVersion: nativeApplicationVersion! };

registerRootComponent(() => createElement(App, { services }));
