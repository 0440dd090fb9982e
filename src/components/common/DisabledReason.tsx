import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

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
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => showToast(reason)}
      style={styles.target}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ target: { pointerEvents: 'box-only' } });
