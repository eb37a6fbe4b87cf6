// A Manager's buttons beneath an account that owes something.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/ui';

export function SettleDebtButtons({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();

  function openForm(action: 'repayment' | 'waiver'): void {
    router.navigate({ pathname: '/shift/accounts/settle', params: { userId, action } });
  }

  return (
    <Row>
      <Button
        variant="secondary"
        label={t('cash.settle.waiver.title')}
        onPress={() => openForm('waiver')}
      />
      <Button
        flex={1}
        label={t('cash.settle.repayment.title')}
        onPress={() => openForm('repayment')}
      />
    </Row>
  );
}
