import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, sizes } from '../../theme';

/** A rounded group of `SettingsRow`s or `SwitchRow`s. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.group, style]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    borderRadius: radii.group,
    overflow: 'hidden',
    backgroundColor: colors.controlBackground,
  },
  // Every row draws a top border; the offset clips that of the first.
  rows: { marginTop: -sizes.hairline },
}));
