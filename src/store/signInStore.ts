import { SIGN_IN_CODE_LIFETIME_MINUTES, SIGN_IN_CODE_RESEND_SECONDS } from '@quadwire/contract';
import { randomUUID } from 'expo-crypto';

import { createDeviceStore } from './persistedStore';

export type SignInStep = 'email' | 'code' | 'backupCode';

interface SignInState {
  step: SignInStep;
  /** The normalized address that the code steps are for. */
  email: string;
  /** Sent with every code of this sign-in, so that a lost response can be requested again. */
  idempotencyKey: string;
  /** When the newest code for `email` expires at the latest, in epoch milliseconds. */
  expiresAtMs: number;
  /** When another code may be requested, in epoch milliseconds. */
  resendTimesByEmail: Record<string, number>;
}

/** Persisted, since the system may end the app while the member is reading their mail. */
export const useSignInStore = createDeviceStore<SignInState>({
  name: 'signIn',
  version: 1,
  initialState: {
    step: 'email',
    email: '',
    idempotencyKey: '',
    expiresAtMs: 0,
    resendTimesByEmail: {},
  },
  fromStored: (stored) => (Date.now() < stored.expiresAtMs ? stored : { email: stored.email }),
});

export function setSignInStep(step: SignInStep): void {
  useSignInStore.setState({ step });
}

export function startCodeEntry(email: string): void {
  useSignInStore.setState(({ idempotencyKey }) => ({
    step: 'code',
    email,
    idempotencyKey: idempotencyKey || randomUUID(),
    expiresAtMs: Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000,
  }));
}

export function recordCodeSent(email: string): void {
  const resendAtMs = Date.now() + SIGN_IN_CODE_RESEND_SECONDS * 1000;
  useSignInStore.setState(({ resendTimesByEmail }) => ({
    resendTimesByEmail: { ...resendTimesByEmail, [email]: resendAtMs },
  }));
}

export function resetSignIn(): void {
  useSignInStore.setState(useSignInStore.getInitialState());
}
