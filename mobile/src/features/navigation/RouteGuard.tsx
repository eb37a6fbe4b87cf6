// Wraps every route, and redirects home from one that the member's role may not open.
import type { ReactNode } from 'react';

import { useMember } from '@/state/books';

import { HomeRedirect } from './HomeRedirect';
import { canOpenRoute } from './modules';

export interface RouteGuardProps {
  routeName: string;
  children: ReactNode;
}

export function RouteGuard({ routeName, children }: RouteGuardProps): ReactNode {
  return canOpenRoute(useMember().role, routeName) ? children : <HomeRedirect />;
}
