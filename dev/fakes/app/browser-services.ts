import { AccessibilityInfo } from 'react-native';

import { nativePhotoLibrary } from '../../../src/platform/photoLibrary';
import type { PlatformServices } from '../../../src/platform/services';
import { showToast } from '../../../src/utils/toast';
import { browserCalendarService } from './calendar-service';
import { BrowserDateTimeInput } from './date-time-input';
import { browserDraftImageStorage } from './draft-image-storage';
import { browserShareService } from './share-service';

export const browserServices: Omit<PlatformServices, 'pushService'> = {
  // react-native-web cannot detect a screen reader, and always reports one.
  accessibilityInfo: { ...AccessibilityInfo, isScreenReaderEnabled: async () => false },
  calendarService: browserCalendarService,
  DateTimeInput: BrowserDateTimeInput,
  draftImageStorage: browserDraftImageStorage,
  // A page cannot remove an entry from the browser's HTTP cache.
  imageCache: { removeImage: async () => {}, removeAllImages: async () => {} },
  // expo-image-picker opens the browser's file dialog.
  photoLibrary: nativePhotoLibrary,
  shareService: browserShareService,
  settingsLauncher: {
    openAppSettings: async () => showToast('On a phone, this opens the system settings.'),
  },
  systemAppearance: {
    setColorScheme: (colorScheme) => {
      document.documentElement.style.colorScheme =
        colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
  },
  tokenStorage: {
    getItem: async (key) => localStorage.getItem(`quadwire:${key}`),
    setItem: async (key, value) => localStorage.setItem(`quadwire:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`quadwire:${key}`),
  },
};
