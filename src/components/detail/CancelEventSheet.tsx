import { cancellationSchema, TEXT_LIMITS } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteForm } from '../../hooks/common/useWriteForm';
import { useCancellation } from '../../hooks/detail/useCancellation';
import type { PostModalProps } from '../../types/postModal';
import { BottomSheet, Button, FormField } from '../common';

export function CancelEventSheet({ post, isVisible, onClose }: PostModalProps): ReactElement {
  const { t } = useTranslation();
  const write = useCancellation(post.id, onClose);
  const form = useWriteForm(write, {
    initialValues: { note: '' },
    validationSchema: cancellationSchema,
    onSubmit: (values) => write.startWrite(cancellationSchema.cast(values)),
  });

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
        isLoading={write.isPending}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
