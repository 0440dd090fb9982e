import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../src/components/common';
import { createThemedStyles, radii, sizes, spacing } from '../../../src/theme';
import { CopyButton } from './copy-button';

export function PanelSection(props: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="region" aria-label={props.title} style={styles.section}>
      <AppText variant="fieldLabel" color="textSecondary">
        {props.title}
      </AppText>
      <View style={styles.rows}>{props.children}</View>
    </View>
  );
}

export function PanelRow(props: { copyText?: string | null; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rowContent}>{props.children}</View>
      {props.copyText && <CopyButton text={props.copyText} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm },
  rows: { gap: sizes.hairline, borderRadius: radii.group, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.screenBackground,
  },
  rowContent: { flex: 1, gap: 2 },
}));
