import { nativeServices } from '../../src/nativeServices';
import { createDevApp } from './create-dev-app';

export const PhoneRoot = createDevApp(nativeServices);
