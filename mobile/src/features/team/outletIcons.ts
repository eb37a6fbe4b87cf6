import type { OutletKind } from '@loafbook/core/team/tables';

import type { IconName } from '@/ui';

export const OUTLET_ICONS: Record<OutletKind, IconName> = {
  store: 'package',
  shop: 'shopping-bag',
  van: 'truck',
};
