import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

/** Joins the non-empty `parts` with dots. Each is its own text, so none changes another's direction. */
export function CaptionLine({ parts }: { parts: (string | null)[] }): ReactElement {
  return (
    <View accessible style={styles.line}>
      {parts
        .filter(Boolean)
        .flatMap((part, index) => (index === 0 ? [part] : ['·', part]))
        .map((text, index) => (
          <AppText key={index} variant="caption" color="textTertiary" style={styles.part}>
            {text}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  part: { maxWidth: '100%' },
});
