import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme';

/** Forwards every prop: on Android a scroll view passes itself in as `children`. */
export function ThemedRefreshControl(controlProps: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.textTertiary}
      colors={[colors.textPrimary]}
      progressBackgroundColor={colors.selectedSegment}
      {...controlProps}
    />
  );
}
