// A new invite's code, large enough to read out, and the form that mails it.
import type { Access } from '@loafbook/core/permissions';
import { formatInviteCode, type CreateInviteResponse } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { LeadCard, Text } from '@/ui';

import { useDateFormat } from '../shared/useDateFormat';
import { describeAccess } from './describeAccess';
import { MailInviteForm } from './MailInviteForm';

interface InviteCodeProps {
  invite: CreateInviteResponse;
  access: Access;
}

export function InviteCode({ invite, access }: InviteCodeProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const accessText = useBooks(describeAccess, access);
  return (
    <>
      <LeadCard
        color="yellow"
        overline={accessText}
        figure={formatInviteCode(invite.code)}
        caption={t('team.code.expiry', { time: formatInstant(invite.expiresAt) })}
      />
      <Text color="secondary">{t('team.code.instructions')}</Text>
      <MailInviteForm code={invite.code} />
    </>
  );
}
