import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 400;

interface DoubleTapGuard {
  pointerEvents: 'auto' | 'none';
  suspendInput: () => void;
}

/** Advancing a card puts another button under the finger, which a double tap must not press. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isSuspended, setIsSuspended] = useState(false);
  useEffect(() => {
    if (!isSuspended) return undefined;
    const timeout = setTimeout(() => setIsSuspended(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeout);
  }, [isSuspended]);
  return { pointerEvents: isSuspended ? 'none' : 'auto', suspendInput: () => setIsSuspended(true) };
}
