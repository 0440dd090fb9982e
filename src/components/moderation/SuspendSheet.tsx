import { MAX_SUSPENSION_DAYS, suspensionSchema, TEXT_LIMITS } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteForm } from '../../hooks/common/useWriteForm';
import { useSuspendMember } from '../../hooks/moderation/useMemberTools';
import { BottomSheet, Button, FormField, RowGroup, SegmentedField, SwitchRow } from '../common';

const durationChoicesDays = [1, 7, 30, MAX_SUSPENSION_DAYS];

interface SuspendSheetProps {
  memberId: string;
  memberName: string;
  isVisible: boolean;
  onClose: () => void;
}

export function SuspendSheet({
  memberId,
  memberName,
  isVisible,
  onClose,
}: SuspendSheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useSuspendMember(memberId, onClose);
  const form = useWriteForm(write, {
    initialValues: { durationDays: 7, reason: '', shouldHidePosts: false },
    validationSchema: suspensionSchema,
    // Suspend is offered only for a member who is not suspended.
    onSubmit: (values) =>
      write.startWrite({ ...suspensionSchema.cast(values), expectedSuspendedUntil: null }),
  });
  const formatDuration = (count: number): string => t('moderation.suspend.dayCount', { count });

  function closeSheet(): void {
    void form.setTouched({});
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('moderation.suspend.title', { name: memberName })}
      description={t('moderation.suspend.description')}
      onClose={closeSheet}
    >
      <SegmentedField
        label={t('moderation.suspend.period')}
        options={durationChoicesDays.map((value) => ({ value, label: formatDuration(value) }))}
        value={form.values.durationDays}
        onChange={(durationDays) => form.setFieldValue('durationDays', durationDays)}
      />
      <RowGroup>
        <SwitchRow
          label={t('moderation.suspend.hidePosts')}
          description={t('moderation.suspend.hidePostsDescription')}
          value={form.values.shouldHidePosts}
          onChange={(shouldHidePosts) => form.setFieldValue('shouldHidePosts', shouldHidePosts)}
        />
      </RowGroup>
      <FormField
        label={t('moderation.reason')}
        placeholder={t('moderation.suspend.reasonPlaceholder')}
        characterLimit={TEXT_LIMITS.moderationReason.max}
        isSingleParagraph
        value={form.values.reason}
        error={form.touched.reason ? form.errors.reason : undefined}
        onChangeText={form.handleChange('reason')}
      />
      <Button
        label={t('moderation.suspend.submit', { period: formatDuration(form.values.durationDays) })}
        variant="destructive"
        isLoading={write.isPending}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
