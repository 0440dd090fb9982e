import { AccessibilityInfo, Appearance } from 'react-native';

import { nativeCalendarService } from './calendarService';
import { NativeDateTimeInput } from './DateTimeInput';
import { nativeDraftImageStorage } from './draftImageStorage';
import { nativePushService } from './pushService';
import type { PlatformServices } from './services';
import { nativeSettingsLauncher } from './settingsLauncher';
import { nativeShareService } from './shareService';
import { nativeTokenStorage } from './tokenStorage';

export const nativeServices: PlatformServices = {
  accessibilityInfo: AccessibilityInfo,
  calendarService: nativeCalendarService,
  DateTimeInput: NativeDateTimeInput,
  draftImageStorage: nativeDraftImageStorage,
  pushService: nativePushService,
  settingsLauncher: nativeSettingsLauncher,
  shareService: nativeShareService,
  systemAppearance: Appearance,
  tokenStorage: nativeTokenStorage,
};
