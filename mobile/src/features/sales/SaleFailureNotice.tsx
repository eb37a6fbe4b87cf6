// Says why the cart was not sold. A Manager who may override gets a link to the pay sheet.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCart } from '@/state/cart';
import { describeReason } from '@/state/records';
import { Notice } from '@/ui';

import { useCanOverride } from './useCanOverride';

export function SaleFailureNotice({
  hasOverrideLink = true,
}: {
  hasOverrideLink?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const failure = useCart((cart) => cart.failure);
  const canOverride = useCanOverride();
  if (!failure) return null;

  const action = { label: t('sales.override.start'), onPress: () => router.navigate('/till/pay') };
  return (
    <Notice
      status="error"
      message={describeReason(failure)}
      action={canOverride && hasOverrideLink ? action : undefined}
    />
  );
}
