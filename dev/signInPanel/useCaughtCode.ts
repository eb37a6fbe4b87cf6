import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

import { HttpClient } from '../api/httpClient';
import { CAUGHT_CODE_PATH, type CaughtCodeResponse } from './caughtCodeRoute';

const POLL_INTERVAL_MS = 1000;

/** Returns the latest code mailed to `email`. It polls, because the form can request a new one. */
export function useCaughtCode(email: string): string | null {
  const { serverUrl } = useServices();
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    function loadCode(): void {
      new HttpClient(serverUrl).get<CaughtCodeResponse>(CAUGHT_CODE_PATH, { email }).then(
        (response) => setCode(response.code),
        () => setCode(null)
      );
    }
    loadCode();
    const timer = setInterval(loadCode, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverUrl, email]);

  return code;
}
