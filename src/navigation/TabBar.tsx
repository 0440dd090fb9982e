import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsTabBarHidden } from '../hooks/feed/useTabBarVisibility';
import { createThemedStyles, sizes } from '../theme';
import type { TabParamList } from '../types/navigation';
import { TabBarItem } from './TabBarItem';

/** Over a feed the bar is an overlay, so that sliding away changes no layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isOverFeed = state.routes[state.index]?.name !== 'Submit';
  const offset = useIsTabBarHidden() ? sizes.tabBar + sizes.hairline + insets.bottom : 0;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: 220 }) }],
  }));

  return (
    <Animated.View
      role="tablist"
      style={[
        styles.bar,
        isOverFeed && styles.overlay,
        { paddingBottom: insets.bottom },
        slideStyle,
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isActive = index === state.index;

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isActive && !event.defaultPrevented) navigation.navigate(name, route.params);
        }

        return <TabBarItem key={route.key} name={name} isActive={isActive} onPress={selectTab} />;
      })}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
