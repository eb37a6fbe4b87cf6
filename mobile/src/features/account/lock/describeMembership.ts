import { i18next } from '@/i18n';
import type { Person } from '@/state/sessionStore';

import { joinDetails } from '../../shared/names';

export function describeMembership({ membership, email }: Person): string {
  if (!membership) return email;
  return joinDetails(i18next.t(`account.roles.${membership.role}`), membership.bakeryName);
}
