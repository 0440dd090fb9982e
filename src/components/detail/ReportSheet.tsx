import { REPORT_REASONS, reportSchema, TEXT_LIMITS, type ReportReason } from '@quadwire/contract';
import { useFormik } from 'formik';
import type { Icon } from 'phosphor-react-native';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessage';
import { useReportPost } from '../../hooks/detail/usePostDetail';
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
  const { mutate: sendReport, error, isPending } = useReportPost(post.id);
  const form = useFormik({
    initialValues: { reason: null as ReportReason | null, note: '' },
    validationSchema: reportSchema,
    onSubmit: (values) =>
      sendReport(reportSchema.cast(values), {
        onSuccess: () => {
          onClose();
          showToast(t('post.report.done'));
        },
      }),
  });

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
      {error ? (
        <Banner message={getErrorMessage(error)} tone="error" isRounded />
      ) : (
        <SuspensionBanner />
      )}
      <Button label={t('post.report.send')} isLoading={isPending} onPress={form.submitForm} />
    </BottomSheet>
  );
}
