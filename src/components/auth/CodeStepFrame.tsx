import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCountdown } from '../../hooks/auth/useCountdown';
import type { SignInFlow } from '../../hooks/auth/useSignIn';
import { useAndroidBack } from '../../hooks/common/useAndroidBack';
import { spacing } from '../../theme';
import { AppText, Button, ScalePressable } from '../common';
import { StepHeading } from './StepHeading';

interface CodeStepFrameProps {
  flow: SignInFlow;
  title: string;
  explanation?: string;
  /** A sentence that ends with the address. */
  description: string;
  canSubmit: boolean;
  onSubmit: () => void;
  /** The code's field. */
  children: ReactNode;
}

/** What the steps for the digits and for the backup code share. */
export function CodeStepFrame({
  flow,
  title,
  explanation,
  description,
  canSubmit,
  onSubmit,
  children,
}: CodeStepFrameProps): ReactElement {
  const { t } = useTranslation();
  useAndroidBack(flow.showEmailStep);

  return (
    <>
      <StepHeading title={title}>
        {explanation !== undefined && <AppText color="textSecondary">{explanation}</AppText>}
        <View style={styles.recipient}>
          <AppText color="textSecondary" style={styles.recipientText}>
            {description}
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
      <View style={styles.field}>{children}</View>
      <View>
        <Button
          label={t('auth.code.submit')}
          isDisabled={!canSubmit}
          isLoading={flow.isVerifyingCode}
          onPress={() => onSubmit()}
        />
        <ResendButton flow={flow} />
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
