import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { createDeviceServices } from '@/state/deviceServices';
import { startSession } from '@/state/session';

// The error boundary remounts the root layout, and a second session would wait for the tab lock.
let isStarted = false;

export function useSessionStart(): void {
  const { serverUrl } = useServices();
  useEffect(() => {
    if (!isStarted) startSession(createDeviceServices(serverUrl));
    isStarted = true;
  }, [serverUrl]);
}
