import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../../theme';
import { AppText } from '../common';

interface StepHeadingProps {
  title: string;
  titleVariant?: TextVariant;
  /** The sentence under the title. */
  children: ReactNode;
}

export function StepHeading({
  title,
  titleVariant = 'featuredTitle',
  children,
}: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant={titleVariant}>
        {title}
      </AppText>
      {typeof children === 'string' ? (
        <AppText color="textSecondary">{children}</AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
