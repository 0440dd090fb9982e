import { codeRequestSchema, normalizeEmail } from '@quadwire/contract';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorReason, isConnectionError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { useCommunityConfig } from '../../hooks/app/useCommunityConfig';
import type { SignInFlow } from '../../hooks/auth/useSignIn';
import { spacing } from '../../theme';
import { Button, FormField } from '../common';
import { StepHeading } from './StepHeading';

export function EmailStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  const allowedDomains = useCommunityConfig().data?.allowedEmailDomains ?? [];
  const exampleDomain = allowedDomains.find((domain) => !domain.startsWith('*'));
  const form = useFormik({
    initialValues: { email: flow.email },
    validationSchema: codeRequestSchema,
    onSubmit: async ({ email }) => flow.requestCode(normalizeEmail(email)),
  });

  function getFieldError(): string | undefined {
    if (form.touched.email && form.errors.email) return form.errors.email;
    if (flow.error === null || isConnectionError(flow.error)) return undefined;
    if (!hasErrorReason(flow.error, 'domain_not_allowed') || allowedDomains.length === 0) {
      return getErrorMessage(flow.error);
    }
    const suffixes = allowedDomains.map((domain) =>
      domain.startsWith('*') ? domain.slice(1) : `@${domain}`,
    );
    return t('auth.email.domainRejection', {
      domains: suffixes.join(t('auth.email.domainSeparator')),
    });
  }

  return (
    <>
      <StepHeading title={t('auth.email.title')}>{t('auth.email.description')}</StepHeading>
      <FormField
        label={t('auth.email.label')}
        placeholder={exampleDomain && t('auth.email.placeholder', { domain: exampleDomain })}
        value={form.values.email}
        error={getFieldError()}
        onChangeText={(email) => {
          flow.clearError();
          void form.setFieldValue('email', email);
        }}
        onSubmitEditing={form.submitForm}
        submitBehavior="submit"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        containerStyle={{ marginVertical: spacing.sm }}
      />
      <Button
        label={t('auth.email.submit')}
        isLoading={flow.isRequestingCode}
        onPress={form.submitForm}
      />
      {/* A rejected request does not void the codes that are already in the inbox. */}
      {hasErrorReason(flow.error, 'rate_limited') && (
        <Button
          label={t('auth.email.hasCode')}
          variant="secondary"
          onPress={() => flow.showCodeStep(normalizeEmail(form.values.email))}
        />
      )}
    </>
  );
}
