import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { SegmentedControl } from './SegmentedControl';

/** A `SegmentedControl` in a form, with its label above it and `children` below. */
export function SegmentedField<Value extends string | number>({
  children,
  ...controlProps
}: PropsWithChildren<ComponentProps<typeof SegmentedControl<Value>>>): ReactElement {
  return (
    <FieldFrame label={controlProps.label} hasUnderline={false} style={styles.field}>
      <SegmentedControl {...controlProps} />
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ field: { gap: 6, marginBottom: -2 } });
