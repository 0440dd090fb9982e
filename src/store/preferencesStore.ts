import { createDeviceStore } from './persistedStore';

export const appearances = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof appearances)[number];

interface Preferences {
  appearance: AppearancePreference;
}

export const usePreferencesStore = createDeviceStore<Preferences>({
  name: 'preferences',
  version: 1,
  initialState: { appearance: 'system' },
});

export function setAppearance(appearance: AppearancePreference): void {
  usePreferencesStore.setState({ appearance });
}
