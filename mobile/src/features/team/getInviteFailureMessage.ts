import { i18next } from '@/i18n';
import { getFailureMessage } from '@/state/failureMessages';
import type { ApiError } from '@/sync/api';

/** Words a failure for the inviter. The general wording of two codes addresses the invitee. */
export function getInviteFailureMessage({ code }: ApiError): string {
  if (code === 'invalid_invite') return i18next.t('team.invite.closed');
  if (code === 'rate_limited') return i18next.t('team.mail.rateLimited');
  return getFailureMessage(code);
}
