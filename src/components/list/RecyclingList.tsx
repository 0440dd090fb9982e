import {
  // eslint-disable-next-line no-restricted-imports -- This module wraps it.
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A layout event can arrive after the list has shrunk. FlashList then throws "index out of bounds,
 * not enough layouts" outside any error boundary, so the cell drops that event.
 */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const listContext = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

/** A FlashList whose data may shrink at any time. */
export function RecyclingList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return <FlashList {...listProps} CellRendererComponent={ListCell} />;
}
