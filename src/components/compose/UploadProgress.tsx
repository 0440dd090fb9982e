import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, Button } from '../common';

interface UploadProgressProps {
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function UploadProgress({ fraction, onCancel }: UploadProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.bar}>
      <View
        accessible
        role="progressbar"
        aria-label={t('compose.photo.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.labels}>
          <AppText variant="footnote">{t('compose.photo.uploading')}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('compose.photo.uploadPercent', { percent })}
          </AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button
        variant="text"
        size="small"
        label={t('common.cancel')}
        aria-label={t('compose.photo.cancelUpload')}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingLeft: sizes.screenMargin,
    backgroundColor: colors.controlBackground,
  },
  progress: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  track: { borderRadius: radii.full, overflow: 'hidden', backgroundColor: colors.separator },
  fill: { height: spacing.xs, backgroundColor: colors.textPrimary },
}));
