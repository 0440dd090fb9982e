import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDoubleTapStore } from '../../store/doubleTapStore';

/**
 * Covers the screen briefly after a write starts or a modal opens or closes. Each can move another
 * control under the finger, which the second tap of a double tap would press. One is mounted at the
 * root, and one in each modal.
 */
export function DoubleTapGuard(): ReactElement | null {
  const isBlockingTaps = useDoubleTapStore((state) => state.blockCount > 0);
  // Without `collapsable`, a view that draws nothing is not created and receives no touch.
  return isBlockingTaps ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
