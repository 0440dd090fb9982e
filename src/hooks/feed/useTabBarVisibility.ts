import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { create } from 'zustand';

import { useServices } from '../../platform/services';
import { sizes } from '../../theme';

/** Scroll distance in one direction that hides or shows the bar. */
const minScrollDistance = 24;

const useTabBarStore = create(() => ({ isHidden: false }));

export function showTabBar(): void {
  useTabBarStore.setState({ isHidden: false });
}

/** The bar stays for a screen reader, which cannot reach controls that are off screen. */
export function useIsTabBarHidden(): boolean {
  const { accessibilityInfo } = useServices();
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => {
    void accessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader);
    const subscription = accessibilityInfo.addEventListener(
      'screenReaderChanged',
      setHasScreenReader,
    );
    return () => subscription.remove();
  }, [accessibilityInfo]);
  return useTabBarStore((state) => state.isHidden) && !hasScreenReader;
}

/** Returns a scroll handler that hides the bar on the way down, except at either end of a list. */
export function useTabBarScrollHandler(): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const navigation = useNavigation();
  const anchorOffsetRef = useRef(0);
  useFocusEffect(useCallback(() => showTabBar, []));

  return useCallback(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      // Momentum scrolling can continue after a change of tabs.
      if (!navigation.isFocused()) return;
      const offset = contentOffset.y;
      const distanceToEnd = contentSize.height - layoutMeasurement.height - offset;
      const isNearEdge = Math.min(offset, distanceToEnd) < sizes.tabBar;
      const distance = offset - anchorOffsetRef.current;
      if (!isNearEdge && Math.abs(distance) < minScrollDistance) return;
      anchorOffsetRef.current = offset;
      useTabBarStore.setState({ isHidden: distance > 0 && !isNearEdge });
    },
    [navigation],
  );
}
