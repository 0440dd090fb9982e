import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../App';
import { browserServices } from '../fakes/app/browser-services';

const services = {
  ...browserServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000',
};

registerRootComponent(() => createElement(App, { services }));
