import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { AppText } from '../common';

/** A reporter's note or a moderator's reason. */
export function Quotation({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.quotation}>
      <AppText variant="excerpt" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quotation: { paddingLeft: 10, borderLeftWidth: 2, borderColor: colors.separator },
}));
