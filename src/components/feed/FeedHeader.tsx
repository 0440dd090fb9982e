import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface FeedHeaderProps {
  isAtTop: boolean;
  children: ReactNode;
}

/**
 * Keeps its height while the list is scrolled, since FlashList does not compensate for a header
 * that grows or shrinks above the reader.
 */
export function FeedHeader({ isAtTop, children }: FeedHeaderProps): ReactElement {
  const [height, setHeight] = useState<number>();
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        if (isAtTop) setHeight(layout.height);
      }}
      style={[styles.header, !isAtTop && { height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'flex-end', overflow: 'hidden' } });
