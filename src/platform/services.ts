import { createContext, useContext, type ComponentType } from 'react';
import type { AccessibilityInfo, Appearance } from 'react-native';

import type { CalendarService } from './calendarService';
import type { DateTimeInputProps } from './dateTimeInput';
import type { DraftImageStorage } from './draftImageStorage';
import type { ImageCache } from './imageCache';
import type { PhotoLibrary } from './photoLibrary';
import type { PushService } from './pushService';
import type { SettingsLauncher } from './settingsLauncher';
import type { ShareService } from './shareService';
import type { TokenStorage } from './tokenStorage';

/** The system's dialogs, files and keychain, which an entry point can replace. */
export interface PlatformServices {
  accessibilityInfo: Pick<typeof AccessibilityInfo, 'isScreenReaderEnabled' | 'addEventListener'>;
  calendarService: CalendarService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  draftImageStorage: DraftImageStorage;
  imageCache: ImageCache;
  photoLibrary: PhotoLibrary;
  pushService: PushService;
  settingsLauncher: SettingsLauncher;
  shareService: ShareService;
  /** Sets the color scheme of system views: the keyboard, pickers and the share sheet. */
  systemAppearance: Pick<typeof Appearance, 'setColorScheme'>;
  tokenStorage: TokenStorage;
}

/** What an entry point passes to `<App>`. */
export interface AppServices extends PlatformServices {
  apiUrl: string;
  appVersion: string;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}
