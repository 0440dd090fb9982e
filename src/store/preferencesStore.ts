import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const appearances = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof appearances)[number];

interface Preferences {
  appearance: AppearancePreference;
}

/** Settings of the device, which outlast a session. */
export const usePreferencesStore = create(
  persist<Preferences>(() => ({ appearance: 'system' }), {
    name: 'quadwire:preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setAppearance(appearance: AppearancePreference): void {
  usePreferencesStore.setState({ appearance });
}
