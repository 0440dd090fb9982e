import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { showToast } from '../../utils/toast';

interface DisabledReasonProps {
  /** Null while the control is enabled. */
  reason: string | null;
  children: ReactElement;
}

/** Shows `reason` on a tap of a disabled control. For screen readers, also make it the hint. */
export function DisabledReason({ reason, children }: DisabledReasonProps): ReactElement {
  if (reason === null) return children;
  return (
    <View>
      {children}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => showToast(reason)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
