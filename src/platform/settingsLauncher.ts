import { Linking } from 'react-native';

export interface SettingsLauncher {
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
}

export const nativeSettingsLauncher: SettingsLauncher = {
  openAppSettings: () => Linking.openSettings(),
};
