import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { barMaxFontScale, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** Controls at the trailing edge. */
  actions?: ReactNode;
  /** Fills the bar after the back button, in place of `title` and `actions`. */
  children?: ReactNode;
}

export function StackHeader({ title, actions, children }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={children === undefined && styles.side}>
        <IconButton
          icon={CaretLeftIcon}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      {children ?? (
        <>
          {title !== undefined && (
            <AppText
              role="heading"
              variant="rowTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={barMaxFontScale}
              style={styles.title}
            >
              {title}
            </AppText>
          )}
          <View style={[styles.side, styles.actions]}>{actions}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
