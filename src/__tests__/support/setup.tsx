import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

configure({ asyncUtilTimeout: 15_000 });

// The preset's `fontScale` of 2 would select the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

beforeEach(() => AsyncStorage.clear());

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// Jest has no layout engine, so FlashList is given a 400x900 viewport and rows 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// Unlike the preset's mock, this one calls `onDismiss` as the native iOS modal does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  function Modal(props) {
    const notifyDismissal = useEffectEvent(() => props.onDismiss?.());
    useEffect(() => {
      if (props.visible === false && process.env.EXPO_OS === 'ios') notifyDismissal();
    }, [props.visible]);
    return props.visible === false ? null : createElement('Modal', props);
  }
  return { __esModule: true, default: Modal };
});
