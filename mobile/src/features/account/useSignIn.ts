// The state of the two sign-in steps.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ActionResult, requestSignInCode, verifySignInCode } from '@/state/session';
import { showToast } from '@/ui';

type SignInRequest = 'requestCode' | 'submitCode';

export interface SignIn {
  /** The address that the latest code was sent to. */
  email: string;
  step: 'email' | 'code';
  pendingRequest: SignInRequest | null;
  error: string | undefined;
  requestCode: (email: string) => Promise<void>;
  submitCode: (code: string) => Promise<void>;
  changeEmail: () => void;
  clearError: () => void;
}

export function useSignIn(): SignIn {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<SignIn['step']>('email');
  const [pendingRequest, setPendingRequest] = useState<SignInRequest | null>(null);
  const [error, setError] = useState<string>();

  function clearError(): void {
    setError(undefined);
  }

  async function runRequest(
    request: SignInRequest,
    sendRequest: () => Promise<ActionResult>
  ): Promise<boolean> {
    if (pendingRequest) return false;
    clearError();
    setPendingRequest(request);
    const result = await sendRequest();
    setPendingRequest(null);
    if (!result.ok) setError(result.message);
    return result.ok;
  }

  return {
    email,
    step,
    pendingRequest,
    error,
    clearError,
    async requestCode(address) {
      if (!(await runRequest('requestCode', () => requestSignInCode(address)))) return;
      if (step === 'code') showToast(t('account.code.resent'));
      setEmail(address);
      setStep('code');
    },
    async submitCode(code) {
      await runRequest('submitCode', () => verifySignInCode(email, code));
    },
    changeEmail() {
      clearError();
      setStep('email');
    },
  };
}
