import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

export const detailRowLeadingSize = 40;

interface DetailRowProps {
  /** An avatar or icon of `detailRowLeadingSize`. */
  leading: ReactNode;
  children: ReactNode;
}

export function DetailRow({ leading, children }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center' },
});
