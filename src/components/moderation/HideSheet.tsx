import { hideSchema, TEXT_LIMITS } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFrozenValue } from '../../hooks/common/useFrozenValue';
import { useWriteForm } from '../../hooks/common/useWriteForm';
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
  const seenPost = useFrozenValue(post, isVisible);
  const seenReportCount = useFrozenValue(reportCount, isVisible);
  const isHidden = seenPost.status === 'hidden';
  const write = usePostDecision(post.id, onClose);
  const form = useWriteForm(write, {
    initialValues: { reason: '' },
    validationSchema: hideSchema,
    onSubmit: (values) =>
      write.startWrite({
        post: seenPost,
        decision: 'hide',
        expectedReportCount: seenReportCount,
        reason: hideSchema.cast(values).reason,
      }),
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(isHidden ? 'moderation.hide.keepTitle' : 'moderation.hide.title', {
        title: seenPost.title,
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
        isLoading={write.isPending}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
