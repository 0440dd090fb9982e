import { SIGN_IN_CODE_LENGTH } from '@quadwire/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorReason, isConnectionError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { useCountdown } from '../../hooks/auth/useCountdown';
import type { SignInFlow } from '../../hooks/auth/useSignIn';
import { useAndroidBack } from '../../hooks/common/useAndroidBack';
import { spacing } from '../../theme';
import { AppText, Button, InlineError, ScalePressable } from '../common';
import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';

export function CodeStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const hasError = flow.error !== null && !isConnectionError(flow.error);
  useAndroidBack(flow.showEmailStep);

  function submitCode(completeCode: string): void {
    flow.verifyCode(completeCode, (error) => {
      // After any other failure the code may still be right, and is kept for another attempt.
      if (hasErrorReason(error, 'invalid_code') || hasErrorReason(error, 'expired_code'))
        setCode('');
    });
  }

  function changeCode(nextCode: string): void {
    if (flow.isVerifyingCode || nextCode === code) return;
    flow.clearError();
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <>
      <StepHeading title={t('auth.code.title')}>
        <View style={styles.recipient}>
          <AppText color="textSecondary" style={styles.recipientText}>
            {t('auth.code.description', { email: flow.email })}
          </AppText>
          <ScalePressable
            aria-label={t('auth.code.changeLabel')}
            onPress={flow.showEmailStep}
            style={styles.changeButton}
          >
            <AppText weight="semibold">{t('auth.code.change')}</AppText>
          </ScalePressable>
        </View>
      </StepHeading>
      <View style={styles.field}>
        <CodeInput code={code} isInvalid={hasError} onChange={changeCode} />
        {hasError && <InlineError message={getErrorMessage(flow.error)} />}
      </View>
      <View>
        <Button
          label={t('auth.code.submit')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={flow.isVerifyingCode}
          onPress={() => submitCode(code)}
        />
        <ResendButton key={flow.resendAtMs} flow={flow} />
      </View>
    </>
  );
}

function ResendButton({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(flow.resendAtMs);
  if (remainingSeconds > 0) {
    return (
      <AppText variant="footnote" color="textTertiary" isCentered style={styles.countdown}>
        {t('auth.code.resendCountdown', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
      </AppText>
    );
  }
  return (
    <Button
      label={t('auth.code.resend')}
      variant="text"
      isLoading={flow.isRequestingCode}
      onPress={() => flow.requestCode(flow.email)}
    />
  );
}

const styles = StyleSheet.create({
  recipient: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  recipientText: { maxWidth: '100%' },
  // A 44 pt target that takes up only the space of its text.
  changeButton: { padding: spacing.md, margin: -spacing.md },
  field: { gap: spacing.sm },
  countdown: { paddingVertical: spacing.lg, fontVariant: ['tabular-nums'] },
});
