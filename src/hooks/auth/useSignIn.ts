import { SIGN_IN_CODE_RESEND_SECONDS, type CodeVerification } from '@quadwire/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { isConnectionError } from '../../api/apiError';
import { requestSignInCode, verifySignInCode } from '../../api/services/auth.service';
import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { useNetworkStore } from '../../store/networkStore';
import { startSession } from '../../store/sessionLifecycle';
import { showToast } from '../../utils/toast';

export interface SignInFlow {
  step: 'email' | 'code';
  /** The normalized address that the code step is for. */
  email: string;
  /** When another code may be requested for `email`, in epoch milliseconds. */
  resendAtMs: number;
  /** The failure of the latest request. */
  error: Error | null;
  isRequestingCode: boolean;
  isVerifyingCode: boolean;
  requestCode: (email: string) => void;
  verifyCode: (code: string, onError: (error: Error) => void) => void;
  showCodeStep: (email: string) => void;
  showEmailStep: () => void;
  clearError: () => void;
}

export function useSignIn(): SignInFlow {
  const { tokenStorage } = useServices();
  const [step, setStep] = useState<SignInFlow['step']>('email');
  const [email, setEmail] = useState('');
  const [resendTimesByEmail, setResendTimesByEmail] = useState<Record<string, number>>({});
  const [error, setError] = useState<Error | null>(null);

  function clearError(): void {
    setError(null);
  }

  function showCodeStep(codeEmail: string): void {
    clearError();
    setEmail(codeEmail);
    setStep('code');
  }

  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onMutate: clearError,
    onError: (requestError) => setError(requestError),
    onSuccess: (_, request) => {
      const resendAtMs = Date.now() + SIGN_IN_CODE_RESEND_SECONDS * 1000;
      setResendTimesByEmail((times) => ({ ...times, [request.email]: resendAtMs }));
      if (step === 'code') showToast(i18n.t('auth.code.resent'));
      showCodeStep(request.email);
    },
  });

  const verification = useMutation({
    mutationFn: async (request: CodeVerification) =>
      startSession(tokenStorage, await verifySignInCode(request)),
    onMutate: clearError,
    onError: (requestError) => setError(requestError),
  });

  useEffect(
    () =>
      useNetworkStore.subscribe(({ isOffline }) => {
        if (!isOffline) setError((lastError) => (isConnectionError(lastError) ? null : lastError));
      }),
    [],
  );

  return {
    step,
    email,
    resendAtMs: resendTimesByEmail[email] ?? 0,
    error,
    isRequestingCode: codeRequest.isPending,
    isVerifyingCode: verification.isPending,
    requestCode: (requestEmail) => {
      // A code sent moments ago is still valid, and the server would refuse to send another.
      if (Date.now() < (resendTimesByEmail[requestEmail] ?? 0)) showCodeStep(requestEmail);
      else if (!codeRequest.isPending) codeRequest.mutate({ email: requestEmail });
    },
    verifyCode: (code, onError) => {
      if (!verification.isPending) verification.mutate({ email, code }, { onError });
    },
    showCodeStep,
    showEmailStep: () => {
      clearError();
      setStep('email');
    },
    clearError,
  };
}
