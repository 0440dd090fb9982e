import type { Post } from '@quadwire/contract';
import { ImageSquareIcon } from 'phosphor-react-native/src/icons/ImageSquare';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PostFormState } from '../../hooks/compose/usePostForm';
import { useServices } from '../../platform/services';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { AppText, Banner, FieldFrame, ScalePressable } from '../common';
import { PostImage } from '../feed/PostImage';
import { DraftPhoto } from './DraftPhoto';
import { PostTextField } from './PostTextField';

const previewSize = 96;

interface PhotoFieldProps {
  form: PostFormState;
  /** The post being edited, whose image shows until it is removed. */
  editedPost?: Post;
}

export function PhotoField({ form, editedPost }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settingsLauncher } = useServices();
  const { values, errors } = form.formik;
  const { errorReason } = form.picker;
  const hasPhoto = values.imageKey !== null || values.imagePath !== null;
  const hasImportFailed = errorReason !== null && errorReason !== 'denied';

  return (
    <FieldFrame
      label={t('compose.photo.label')}
      hint={t('common.optional')}
      error={hasImportFailed ? t(`compose.photo.${errorReason}`) : errors.imagePath}
      hasUnderline={false}
    >
      {/* Above the button, since the space below it is off screen on a small phone. */}
      {errorReason === 'denied' && (
        <Banner
          isRounded
          message={t('compose.photo.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => void settingsLauncher.openAppSettings(),
          }}
          style={styles.deniedNote}
        />
      )}
      <View style={styles.row}>
        {hasPhoto ? (
          <AttachedPhoto form={form} editedPost={editedPost} />
        ) : (
          <AddPhotoButton form={form} />
        )}
      </View>
    </FieldFrame>
  );
}

function AddPhotoButton({ form: { isSubmitting, picker } }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={t('compose.photo.add')}
      aria-busy={picker.isBusy}
      disabled={picker.isBusy || isSubmitting}
      onPress={picker.addPhoto}
      style={[styles.tile, styles.addButton]}
    >
      {picker.isBusy ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />
      ) : (
        <ImageSquareIcon size={sizes.icon} color={colors.textSecondary} />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('compose.photo.add')}
      </AppText>
    </ScalePressable>
  );
}

function AttachedPhoto({ form, editedPost }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { imageKey } = form.formik.values;
  return (
    <>
      <View>
        <View style={[styles.tile, styles.preview]}>
          {imageKey !== null && <DraftPhoto key={imageKey} imageKey={imageKey} />}
          {imageKey === null && editedPost && (
            <PostImage post={editedPost} size="thumbnail" style={StyleSheet.absoluteFill} />
          )}
        </View>
        <ScalePressable
          aria-label={t('compose.photo.remove')}
          disabled={form.isSubmitting}
          onPress={form.picker.removePhoto}
          style={styles.removeTarget}
        >
          <View style={styles.removeCircle}>
            <XIcon size={12} weight="bold" color={colors.mediaText} />
          </View>
        </ScalePressable>
      </View>
      <View style={styles.description}>
        <PostTextField form={form} name="imageAltText" isLabelHidden />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    backgroundColor: colors.controlBackground,
  },
  addButton: { minWidth: previewSize, minHeight: previewSize, gap: 6, padding: spacing.sm },
  spinner: { height: sizes.icon },
  preview: { width: previewSize, height: previewSize, overflow: 'hidden' },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeCircle: { padding: 5, borderRadius: radii.full, backgroundColor: colors.mediaOverlay },
  description: { flex: 1 },
  deniedNote: { marginTop: spacing.sm },
}));
