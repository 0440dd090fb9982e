import { nativeServices } from '../../src/platform/nativeServices';
import { createDevApp } from './create-dev-app';

export const PhoneRoot = createDevApp(nativeServices);
