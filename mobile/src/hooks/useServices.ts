// The services that the entry point injects through startApp.
import { type ComponentType, createContext, use } from 'react';

import type { PushGateway } from '@/sync/pushGateway';

export interface SignInOverlayProps {
  /** The address that a code was requested for, or null before the request. */
  email: string | null;
  onRequestCode: (email: string) => void;
  onSubmitCode: (code: string) => void;
}

export interface Services {
  serverUrl: string;
  /** Rendered over the sign-in screen. */
  SignInOverlay?: ComponentType<SignInOverlayProps>;
  /** Without one, alerts show only inside the app. */
  pushGateway?: PushGateway;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires the ServicesContext provided by startApp.');
  return services;
}
