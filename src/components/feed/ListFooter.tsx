import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText, ScalePressable, type ButtonAction } from '../common';

interface ListFooterProps {
  message: string;
  action?: ButtonAction;
}

/** One sentence after the last row, followed by what to do next. */
export function ListFooter({ message, action }: ListFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <AppText color="textSecondary" isCentered style={styles.item}>
        {message}
      </AppText>
      {action && (
        <ScalePressable onPress={() => action.onPress()} style={[styles.item, styles.action]}>
          <AppText weight="bold" isCentered>
            {action.label}
          </AppText>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  // With one line of text, the padding makes a 44 pt target.
  item: { maxWidth: '100%', paddingVertical: 11 },
  action: { minWidth: sizes.touchTarget },
});
