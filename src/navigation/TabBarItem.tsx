import type { FeedName } from '@quadwire/contract';
import type { Icon } from 'phosphor-react-native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { PlusSquareIcon } from 'phosphor-react-native/src/icons/PlusSquare';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText, ScalePressable } from '../components/common';
import { NewDot } from '../components/feed/NewDot';
import { useHasNewPosts } from '../hooks/feed/useNewPosts';
import { showTabBar } from '../hooks/feed/useTabBarVisibility';
import { barMaxFontScale, sizes, useTheme } from '../theme';
import type { TabParamList } from '../types/navigation';

const tabs: Record<keyof TabParamList, { icon: Icon; feed?: FeedName }> = {
  Home: { icon: HouseIcon, feed: 'home' },
  News: { icon: NewspaperIcon, feed: 'news' },
  Events: { icon: CalendarBlankIcon, feed: 'event' },
  Extra: { icon: SquaresFourIcon, feed: 'extra' },
  Submit: { icon: PlusSquareIcon },
};

interface TabBarItemProps {
  name: keyof TabParamList;
  isActive: boolean;
  onPress: () => void;
}

export function TabBarItem({ name, isActive, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon: TabIcon, feed } = tabs[name];
  const hasNewPosts = useHasNewPosts(feed);
  const tabName = t(`common.tabs.${name}`);
  const color = isActive ? 'textPrimary' : 'textTertiary';

  return (
    <ScalePressable
      // React Native maps `tab` to no trait on iOS, so VoiceOver would announce no role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={hasNewPosts ? t('feed.tabWithNewPosts', { tabName }) : tabName}
      aria-selected={isActive}
      onPress={onPress}
      onFocus={showTabBar}
      style={styles.tab}
    >
      <View>
        <TabIcon size={sizes.icon} weight={isActive ? 'fill' : 'regular'} color={colors[color]} />
        {hasNewPosts && <NewDot style={styles.dot} />}
      </View>
      <AppText
        variant="chip"
        weight={isActive ? 'semibold' : 'regular'}
        color={color}
        maxFontSizeMultiplier={barMaxFontScale}
      >
        {tabName}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  dot: { position: 'absolute', top: -2, right: -7 },
});
