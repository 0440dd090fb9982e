import type { ModerationItem } from '@quadwire/contract';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { AppText, Chip, ChipRow } from '../common';

/** The number of a post's reports, and whether it is hidden or was edited since. */
export function ReviewStatus({ item }: { item: ModerationItem }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { post, reportCount, isAutoHidden, isEditedWhileHidden } = item;
  return (
    <ChipRow>
      {reportCount > 0 && (
        <Chip label={t('moderation.reportCount', { count: reportCount })} tone="error" />
      )}
      {isEditedWhileHidden && <Chip label={t('moderation.editedWhileHidden')} tone="event" />}
      {post.status === 'hidden' && (
        <View style={styles.hiddenLabel}>
          <EyeSlashIcon size={16} color={colors.textTertiary} />
          <AppText variant="caption" color="textTertiary" style={styles.hiddenText}>
            {t(isAutoHidden ? 'moderation.autoHidden' : 'feed.hiddenByModerator')}
          </AppText>
        </View>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  hiddenLabel: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  hiddenText: { flexShrink: 1 },
});
