// The state of the two sign-in steps.
import { useState } from 'react';

import { type ActionResult, requestSignInCode, verifySignInCode } from '@/state/session';

type SignInRequest = 'requestCode' | 'submitCode';

export interface SignIn {
  /** The address that the latest code was sent to. */
  email: string;
  step: 'email' | 'code';
  isCodeResent: boolean;
  pendingRequest: SignInRequest | null;
  error: string | undefined;
  requestCode: (email: string) => Promise<void>;
  submitCode: (code: string) => Promise<void>;
  changeEmail: () => void;
  clearError: () => void;
}

export function useSignIn(initialEmail: string): SignIn {
  const [isCodeResent, setIsCodeResent] = useState(false);
  const [email, setEmail] = useState(initialEmail);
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
    isCodeResent,
    pendingRequest,
    error,
    clearError,
    async requestCode(address) {
      if (!(await runRequest('requestCode', () => requestSignInCode(address)))) return;
      setIsCodeResent(step === 'code');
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
