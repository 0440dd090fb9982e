import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { hasErrorReason, isConnectionError } from '../../api/apiError';
import { requestSignInCode, verifySignInCode } from '../../api/services/auth.service';
import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { useNetworkStore } from '../../store/networkStore';
import { startSession } from '../../store/sessionLifecycle';
import {
  recordCodeSent,
  resetSignIn,
  setSignInStep,
  startCodeEntry,
  useSignInStore,
  type SignInStep,
} from '../../store/signInStore';
import { showToast } from '../../utils/toast';

export interface SignInFlow {
  step: SignInStep;
  /** The normalized address that the code steps are for. */
  email: string;
  /** When another code may be requested for `email`, in epoch milliseconds. */
  resendAtMs: number;
  /** The failure of the latest request. */
  error: Error | null;
  isRequestingCode: boolean;
  isVerifyingCode: boolean;
  requestCode: (email: string) => void;
  verifyCode: (code: string, onError?: (error: Error) => void) => void;
  showCodeStep: (email: string) => void;
  showEmailStep: () => void;
  clearError: () => void;
}

export function useSignIn(): SignInFlow {
  const { tokenStorage } = useServices();
  const { step, email, idempotencyKey, resendTimesByEmail } = useSignInStore();
  const [error, setError] = useState<Error | null>(null);

  function clearError(): void {
    setError(null);
  }

  function showCodeStep(codeEmail: string): void {
    clearError();
    startCodeEntry(codeEmail);
  }

  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onMutate: clearError,
    onError: (requestError) => setError(requestError),
    onSuccess: (_, request) => {
      recordCodeSent(request.email);
      if (step !== 'email') showToast(i18n.t('auth.code.resent'));
      showCodeStep(request.email);
      // A new mail does not lift the limit on the digits.
      if (step === 'backupCode') setSignInStep(step);
    },
  });

  const verification = useMutation({
    mutationFn: async (code: string) =>
      startSession(tokenStorage, await verifySignInCode({ email, code }, idempotencyKey)),
    onMutate: clearError,
    onSuccess: resetSignIn,
    onError: (requestError) => {
      if (hasErrorReason(requestError, 'backup_code_required')) setSignInStep('backupCode');
      else setError(requestError);
    },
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
      // A code sent moments ago is still valid, and the server would reject another request.
      if (Date.now() < (resendTimesByEmail[requestEmail] ?? 0)) showCodeStep(requestEmail);
      else if (!codeRequest.isPending) codeRequest.mutate({ email: requestEmail });
    },
    verifyCode: (code, onError) => {
      if (!verification.isPending) verification.mutate(code, { onError });
    },
    showCodeStep,
    showEmailStep: () => {
      clearError();
      setSignInStep('email');
    },
    clearError,
  };
}
