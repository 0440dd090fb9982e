import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Icon } from 'phosphor-react-native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { PlusSquareIcon } from 'phosphor-react-native/src/icons/PlusSquare';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ScalePressable } from '../components/common';
import { barMaxFontScale, createThemedStyles, sizes, useTheme } from '../theme';
import type { TabParamList } from '../types/navigation';

const tabIcons: Record<keyof TabParamList, Icon> = {
  Home: HouseIcon,
  News: NewspaperIcon,
  Events: CalendarBlankIcon,
  Extra: SquaresFourIcon,
  Submit: PlusSquareIcon,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const TabIcon = tabIcons[name];
        const isActive = index === state.index;
        const color = isActive ? 'textPrimary' : 'textTertiary';

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isActive && !event.defaultPrevented) navigation.navigate(name);
        }

        return (
          <ScalePressable
            key={route.key}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isActive}
            onPress={selectTab}
            style={styles.tab}
          >
            <TabIcon
              size={sizes.icon}
              weight={isActive ? 'fill' : 'regular'}
              color={colors[color]}
            />
            <AppText
              variant="chip"
              weight={isActive ? 'semibold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={barMaxFontScale}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
