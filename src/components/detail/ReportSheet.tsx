import { REPORT_REASONS, reportSchema, TEXT_LIMITS, type ReportReason } from '@quadwire/contract';
import { useFormik } from 'formik';
import type { Icon } from 'phosphor-react-native';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { useReportPost } from '../../hooks/detail/usePostWrites';
import { useIsOffline } from '../../store/networkStore';
import type { PostModalProps } from '../../types/postModal';
import { showToast } from '../../utils/toast';
import {
  Banner,
  BottomSheet,
  Button,
  FieldFrame,
  FormField,
  RadioGroup,
  SuspensionBanner,
} from '../common';

const reasonIcons: Record<ReportReason, Icon> = {
  spam: MegaphoneIcon,
  offensive: WarningIcon,
  false_info: QuestionIcon,
  other: DotsThreeCircleIcon,
};

export function ReportSheet({ post, isVisible, onClose }: PostModalProps): ReactElement {
  const { t } = useTranslation();
  const { startWrite, error, isPending, clearError } = useReportPost(
    post.id,
    () => {
      onClose();
      showToast(t('post.report.done'));
    },
    (reportError) => {
      if (!isVisible) showToast(getErrorMessage(reportError));
    },
  );
  const form = useFormik({
    initialValues: { reason: null as ReportReason | null, note: '' },
    validationSchema: reportSchema,
    onSubmit: (values) => startWrite(reportSchema.cast(values)),
  });

  const isOffline = useIsOffline();
  const clearErrors = useEffectEvent(() => {
    clearError();
    void form.setTouched({}, false);
  });
  // Reopening the sheet or reconnecting clears the errors, and keeps what was typed.
  useEffect(() => {
    if (isVisible) clearErrors();
  }, [isVisible]);
  useEffect(() => {
    if (!isOffline) clearErrors();
  }, [isOffline]);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('post.report.title')}
      description={t('post.report.description')}
      onClose={onClose}
    >
      <FieldFrame hasUnderline={false} error={form.touched.reason ? form.errors.reason : undefined}>
        <RadioGroup
          label={t('post.report.reason')}
          options={REPORT_REASONS.map((value) => ({
            value,
            label: t(`post.report.reasons.${value}`),
            icon: reasonIcons[value],
          }))}
          value={form.values.reason}
          onChange={form.handleChange('reason')}
        />
      </FieldFrame>
      <FormField
        label={t('post.report.note')}
        placeholder={t('post.report.notePlaceholder')}
        characterLimit={TEXT_LIMITS.reportNote.max}
        multiline
        value={form.values.note}
        error={form.errors.note}
        onChangeText={form.handleChange('note')}
      />
      {error && !hasErrorReason(error, 'suspended') ? (
        <Banner message={getErrorMessage(error)} tone="error" isRounded />
      ) : (
        <SuspensionBanner />
      )}
      <Button label={t('post.report.send')} isLoading={isPending} onPress={form.submitForm} />
    </BottomSheet>
  );
}
