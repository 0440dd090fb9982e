import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { appearances, setAppearance, usePreferencesStore } from '../../store/preferencesStore';
import { BottomSheet, RadioGroup, SettingsRow } from '../common';

const appearanceIcons = { system: CircleHalfIcon, light: SunIcon, dark: MoonIcon };

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const appearance = usePreferencesStore((state) => state.appearance);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('profile.appearance.title');

  return (
    <>
      <SettingsRow
        icon={MoonIcon}
        label={title}
        trailing={t(`profile.appearance.${appearance}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
      >
        <RadioGroup
          label={title}
          options={appearances.map((value) => ({
            value,
            label: t(`profile.appearance.${value}`),
            icon: appearanceIcons[value],
          }))}
          value={appearance}
          onChange={(value) => {
            setAppearance(value);
            setIsSheetVisible(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
