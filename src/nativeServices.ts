import { AccessibilityInfo, Appearance } from 'react-native';

import { NativeDateTimeInput } from './components/compose/NativeDateTimeInput';
import { nativeCalendarService } from './platform/calendarService';
import { nativeDraftImageStorage } from './platform/draftImageStorage';
import { nativeImageCache } from './platform/imageCache';
import { nativePhotoLibrary } from './platform/photoLibrary';
import { nativePushService } from './platform/pushService';
import type { PlatformServices } from './platform/services';
import { nativeSettingsLauncher } from './platform/settingsLauncher';
import { nativeShareService } from './platform/shareService';
import { nativeTokenStorage } from './platform/tokenStorage';

export const nativeServices: PlatformServices = {
  accessibilityInfo: AccessibilityInfo,
  calendarService: nativeCalendarService,
  DateTimeInput: NativeDateTimeInput,
  draftImageStorage: nativeDraftImageStorage,
  imageCache: nativeImageCache,
  photoLibrary: nativePhotoLibrary,
  pushService: nativePushService,
  settingsLauncher: nativeSettingsLauncher,
  shareService: nativeShareService,
  systemAppearance: Appearance,
  tokenStorage: nativeTokenStorage,
};
