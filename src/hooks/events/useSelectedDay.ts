import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';

import type { AgendaItem } from '../../utils/agendaItems';

interface DaySelection {
  /** Undefined if the list is empty. */
  selectedDayMs: number | undefined;
  jumpToDay: (dayMs: number) => void;
  handleScroll: ScrollViewProps['onScroll'];
}

/** Selects the day at the top of the Agenda's list, and scrolls to a day that the member picks. */
export function useSelectedDay(
  listRef: RefObject<FlashListRef<AgendaItem> | null>,
  items: AgendaItem[],
): DaySelection {
  const [chosenDayMs, setChosenDayMs] = useState(0);
  const previousOffsetRef = useRef(0);

  const jumpToDay = useCallback(
    (dayMs: number) => {
      const index = items.findIndex((item) => item.dayMs === dayMs);
      setChosenDayMs(dayMs);
      // The offset takes the previous day's last row out of view.
      void listRef.current?.scrollToIndex({ index, viewOffset: 1 });
    },
    [items, listRef],
  );

  return {
    // The chosen day may have left the list, as at midnight.
    selectedDayMs: (items.find(({ dayMs }) => dayMs >= chosenDayMs) ?? items.at(-1))?.dayMs,
    jumpToDay,
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const topDayMs = items[listRef.current?.getFirstVisibleIndex() ?? 0]?.dayMs ?? 0;
      // The last days cannot reach the top, so one that was picked stays selected until the
      // member scrolls up.
      const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      const isScrollingUp = contentOffset.y < previousOffsetRef.current && !isAtEnd;
      previousOffsetRef.current = contentOffset.y;
      setChosenDayMs((dayMs) => (isScrollingUp ? topDayMs : Math.max(dayMs, topDayMs)));
    },
  };
}
