import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';

interface ScreenProps {
  children: ReactNode;
  /** Also pads the bottom inset. For stack screens that end in a fixed bar, not in a list. */
  hasBottomInset?: boolean;
  testID?: string;
}

/** The root of every screen: the background, clear of the status bar and of side cutouts. */
export function Screen({ children, hasBottomInset = false, testID }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <View testID={testID} style={[styles.screen, padding]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
}));
