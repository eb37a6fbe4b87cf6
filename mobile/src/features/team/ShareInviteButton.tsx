// Shares an invite's code together with the steps to join.
import { formatInviteCode } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shareText } from '@/device/shareText';
import { useBakery } from '@/state/books';
import { Button, showToast } from '@/ui';

export function ShareInviteButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const bakery = useBakery();

  async function shareInvite(): Promise<void> {
    const text = t('team.share.text', { bakery: bakery.name, code: formatInviteCode(code) });
    try {
      if ((await shareText(text)) === 'copied') showToast(t('team.share.copied'));
    } catch {
      showToast(t('team.share.failed'), { status: 'error' });
    }
  }

  return <Button label={t('team.share.action')} icon="share-2" onPress={shareInvite} />;
}
