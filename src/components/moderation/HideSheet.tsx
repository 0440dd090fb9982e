import { hideSchema, TEXT_LIMITS } from '@quadwire/contract';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../api/apiError';
import { usePostDecision } from '../../hooks/moderation/useModeration';
import type { PostModalProps } from '../../types/postModal';
import { BottomSheet, Button, FormField } from '../common';

export function HideSheet({ post, isVisible, onClose }: PostModalProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: sendDecision, isPending } = usePostDecision();
  const form = useFormik({
    initialValues: { reason: '' },
    validationSchema: hideSchema,
    onSubmit: (values) =>
      sendDecision(
        { post, decision: 'hide', ...hideSchema.cast(values) },
        {
          onSettled: (_post, error) => {
            if (error === null || hasErrorReason(error, 'not_found')) onClose();
          },
        },
      ),
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('moderation.hide.title')}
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
      <Button label={t('moderation.hide.submit')} isLoading={isPending} onPress={form.submitForm} />
    </BottomSheet>
  );
}
