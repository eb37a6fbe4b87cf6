// Shares an invite's code together with the steps to join.
import { formatInviteCode } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery } from '@/state/books';
import { Button } from '@/ui';

import { shareMessage } from '../shared/shareMessage';

export function ShareInviteButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const bakery = useBakery();

  async function shareInvite(): Promise<void> {
    const text = t('team.share.text', { bakery: bakery.name, code: formatInviteCode(code) });
    await shareMessage(text, { copied: t('team.share.copied'), failed: t('team.share.failed') });
  }

  return <Button label={t('team.share.action')} icon="share-2" onPress={shareInvite} />;
}
