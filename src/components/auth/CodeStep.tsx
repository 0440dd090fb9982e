import { SIGN_IN_CODE_LENGTH } from '@quadwire/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorReason, isConnectionError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import type { SignInFlow } from '../../hooks/auth/useSignIn';
import { InlineError } from '../common';
import { CodeInput } from './CodeInput';
import { CodeStepFrame } from './CodeStepFrame';

/** After any other failure the code may still be right, and is kept for another attempt. */
const finalReasons = ['invalid_code', 'expired_code', 'used_code'] as const;

export function CodeStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const hasError = flow.error !== null && !isConnectionError(flow.error);

  function submitCode(completeCode: string): void {
    flow.verifyCode(completeCode, (error) => {
      if (finalReasons.some((reason) => hasErrorReason(error, reason))) setCode('');
    });
  }

  function changeCode(nextCode: string): void {
    if (flow.isVerifyingCode || nextCode === code) return;
    flow.clearError();
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <CodeStepFrame
      flow={flow}
      title={t('auth.code.title')}
      description={t('auth.code.description', { email: flow.email })}
      canSubmit={code.length === SIGN_IN_CODE_LENGTH}
      onSubmit={() => submitCode(code)}
    >
      <CodeInput code={code} isInvalid={hasError} onChange={changeCode} />
      {hasError && <InlineError message={getErrorMessage(flow.error)} />}
    </CodeStepFrame>
  );
}
