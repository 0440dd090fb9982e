import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii } from '../../theme';

/** Marks new posts. Decorative: the label of the row or tab says the same. */
export function NewDot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return <View testID="new-dot" style={[styles.dot, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.likeIcon },
}));
