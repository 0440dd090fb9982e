import { cancellationSchema, TEXT_LIMITS } from '@quadwire/contract';
import { useFormik } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancellation } from '../../hooks/detail/useCancellation';
import type { PostModalProps } from '../../types/postModal';
import { BottomSheet, Button, FormField } from '../common';

export function CancelEventSheet({ post, isVisible, onClose }: PostModalProps): ReactElement {
  const { t } = useTranslation();
  const { startWrite, isPending, successCount } = useCancellation(post.id, onClose);
  const form = useFormik({
    initialValues: { note: '' },
    validationSchema: cancellationSchema,
    onSubmit: (values) => startWrite(cancellationSchema.cast(values)),
  });
  const { resetForm } = form;
  useEffect(() => resetForm(), [resetForm, successCount]);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cancellation.title')}
      description={t('cancellation.description')}
      onClose={onClose}
    >
      <FormField
        label={t('cancellation.note')}
        placeholder={t('cancellation.notePlaceholder')}
        characterLimit={TEXT_LIMITS.cancellationNote.max}
        isSingleParagraph
        isOptional
        value={form.values.note}
        error={form.errors.note}
        onChangeText={form.handleChange('note')}
      />
      <Button
        label={t('cancellation.submit')}
        variant="destructive"
        isLoading={isPending}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
