import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../../src/theme';

const SCREEN = { width: 390, height: 844, radius: 24 };
const BEZEL_WIDTH = 10;

/** Runs this same page in an iframe, so that sheets and window-size hooks see a phone's window. */
export function PhoneFrame(): ReactElement {
  const styles = useStyles();
  // The outline covers the antialiased edge of the rounded corners.
  const outline = `2px solid ${useTheme().colors.toastBackground}`;
  return (
    <View style={styles.bezel}>
      <iframe
        title="Quadwire"
        src={location.href}
        style={{ flex: 1, border: 0, borderRadius: SCREEN.radius, outline, outlineOffset: -1 }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bezel: {
    width: SCREEN.width + 2 * BEZEL_WIDTH,
    height: SCREEN.height + 2 * BEZEL_WIDTH,
    maxHeight: '100%',
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN.radius + BEZEL_WIDTH,
    backgroundColor: colors.toastBackground,
    boxShadow: `0 24px 60px -20px ${colors.backdrop}`,
  },
}));
