// The store's less frequent jobs. The chosen job replaces this sheet.
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryLinks } from '@/features/distribution/deliveries/DeliveryLinks';
import type stock from '@/i18n/en/stock.json';
import { ListCard, ListRow, Sheet, type IconName } from '@/ui';

import { MOVEMENT_ACTIONS } from './movementActions';

interface MenuEntry {
  name: keyof typeof stock.menu.entries;
  icon: IconName;
  href: Href;
}

const MENU_ENTRIES: MenuEntry[] = [
  ...MOVEMENT_ACTIONS.map(({ type, icon }): MenuEntry => ({
    name: type,
    icon,
    href: `/stock/move?type=${type}`,
  })),
  { name: 'count', icon: 'clipboard', href: '/stock/count' },
  { name: 'valuation', icon: 'file-text', href: '/stock/valuation' },
  { name: 'import', icon: 'upload', href: '/stock/import' },
];

export function StockMenuSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('stock.menu.title')} overline={t('stock.title')}>
      <ListCard>
        {MENU_ENTRIES.map(({ name, icon, href }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`stock.menu.entries.${name}.title`)}
            subtitle={t(`stock.menu.entries.${name}.hint`)}
            hasChevron
            onPress={() => router.replace(href)}
          />
        ))}
      </ListCard>
      <DeliveryLinks onOpen={(href) => router.replace(href)} />
    </Sheet>
  );
}
