import { hideSchema, TEXT_LIMITS } from '@quadwire/contract';
import { useFormik } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostDecision } from '../../hooks/moderation/usePostDecision';
import type { PostModalProps } from '../../types/postModal';
import { BottomSheet, Button, FormField } from '../common';

interface HideSheetProps extends PostModalProps {
  /** The number of reports that the moderator saw, if any were shown. */
  reportCount?: number;
}

export function HideSheet({ post, reportCount, isVisible, onClose }: HideSheetProps): ReactElement {
  const { t } = useTranslation();
  // The sheet covers the post, so a change that arrives while it is open has not been seen.
  const [seen, setSeen] = useState({ post, reportCount });
  if (!isVisible && (seen.post !== post || seen.reportCount !== reportCount))
    setSeen({ post, reportCount });
  const isHidden = seen.post.status === 'hidden';
  const { startWrite, isPending, successCount } = usePostDecision(post.id, onClose);
  const form = useFormik({
    initialValues: { reason: '' },
    validationSchema: hideSchema,
    onSubmit: (values) =>
      startWrite({
        post: seen.post,
        decision: 'hide',
        expectedReportCount: seen.reportCount,
        reason: hideSchema.cast(values).reason,
      }),
  });
  const { resetForm } = form;
  useEffect(() => resetForm(), [resetForm, successCount]);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(isHidden ? 'moderation.hide.keepTitle' : 'moderation.hide.title', {
        title: seen.post.title,
      })}
      description={t('moderation.hide.description')}
      onClose={onClose}
    >
      <FormField
        label={t('moderation.reason')}
        placeholder={t('moderation.hide.reasonPlaceholder')}
        characterLimit={TEXT_LIMITS.moderationReason.max}
        isSingleParagraph
        isOptional
        value={form.values.reason}
        error={form.errors.reason}
        onChangeText={form.handleChange('reason')}
      />
      <Button
        label={t(isHidden ? 'moderation.decisions.keepHidden' : 'moderation.hide.submit')}
        isLoading={isPending}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
