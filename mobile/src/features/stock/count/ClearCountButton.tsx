// Removes every figure of an outlet's count in progress, after asking.
import type { Outlet } from '@loafbook/core/team/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, requestConfirmation } from '@/ui';

import { clearDraft } from './countDraft';

export function ClearCountButton({ outlet }: { outlet: Outlet }): ReactElement {
  const { t } = useTranslation();

  async function clearCount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('movements.count.clear.title'),
      message: t('movements.count.clear.message', { outlet: outlet.name }),
      confirmLabel: t('movements.count.clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) clearDraft(outlet.id);
  }

  return (
    <IconButton
      shape="circle"
      icon="trash-2"
      label={t('movements.count.clear.button')}
      onPress={clearCount}
    />
  );
}
