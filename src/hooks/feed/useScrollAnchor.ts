import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';

import { usePostStore } from '../../store/posts/postState';

interface ScrollAnchor {
  /** The rows in which the anchor is to be restored. */
  postIds: string[];
  index: number;
  /** From the top of the viewport to the row. */
  distance: number;
}

/**
 * FlashList holds the first visible row in position, and does nothing if that row is removed. This
 * holds the next remaining row instead. Returns the list's `onCommitLayoutEffect`.
 */
export function useScrollAnchor(
  key: string,
  listRef: RefObject<FlashListRef<string> | null>,
  isAtTop: () => boolean,
): () => void {
  const anchorRef = useRef<ScrollAnchor>(undefined);

  useEffect(
    () =>
      usePostStore.subscribe((state, previousState) => {
        const list = state.lists[key];
        const previousList = previousState.lists[key];
        const view = listRef.current;
        if (!view || !list || list.postIds === previousList?.postIds) return;
        anchorRef.current = undefined;
        if (list.revision !== previousList?.revision || isAtTop()) return;

        const { postIds } = list;
        const shownIds = view.props.data ?? [];
        const firstIndex = view.getFirstVisibleIndex();
        const anchorIndex = shownIds.findIndex(
          (id, index) => index >= firstIndex && postIds.includes(id),
        );
        const layout = view.getLayout(anchorIndex);
        if (anchorIndex === firstIndex || layout === undefined) return;
        const distance = layout.y - view.getAbsoluteLastScrollOffset();
        anchorRef.current = { postIds, index: postIds.indexOf(shownIds[anchorIndex]!), distance };
      }),
    [key, listRef, isAtTop],
  );

  return useCallback(() => {
    const anchor = anchorRef.current;
    const view = listRef.current;
    if (!anchor || view?.props.data !== anchor.postIds) return;
    anchorRef.current = undefined;
    const offset = (view.getLayout(anchor.index)?.y ?? 0) - anchor.distance;
    view.scrollToOffset({ offset: Math.max(offset, 0), animated: false });
  }, [listRef]);
}
