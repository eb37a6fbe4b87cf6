// One item: its stock, details and history, and everything that can be done to it.
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { canSeeCost, isProduct } from '@loafbook/core/stock/tables';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useMember, usePermission } from '@/state/books';
import { Button, IconButton, Notice, SectionHeading, Sheet } from '@/ui';

import { useStockSummary } from '../useStockSummary';
import { ItemDetails } from './ItemDetails';
import { ItemHistory } from './ItemHistory';
import { ItemLeadCard } from './ItemLeadCard';
import { ItemMovementButtons } from './ItemMovementButtons';
import { ItemMovements } from './ItemMovements';
import { ItemOutlets } from './ItemOutlets';
import { ItemRecipes } from './ItemRecipes';
import { removeItem, restoreItem } from './itemRemoval';

export function ItemSheet(): ReactElement {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const member = useMember();
  const canArchive = usePermission('supervise');
  const summary = useStockSummary(itemId);
  if (!summary) {
    return <UnavailableSheet title={t('stock.item.title')} message={t('stock.item.missing')} />;
  }

  const { item } = summary;
  const receiveButton = (
    <Button
      label={t('stock.list.receive')}
      onPress={() => router.push({ pathname: '/stock/receive', params: { itemId } })}
    />
  );
  const restoreButton = canArchive && (
    <Button label={t('stock.archive.restore')} onPress={() => restoreItem(item)} />
  );
  return (
    <Sheet
      title={item.name}
      overline={t(`stock.categories.${item.category}`)}
      actions={
        <IconButton
          icon="edit-2"
          label={t('stock.item.edit')}
          onPress={() => router.push(`/stock/item/${itemId}/edit`)}
        />
      }
      footer={item.archived ? restoreButton : receiveButton}
    >
      <ItemLeadCard summary={summary} />
      {item.archived && (
        <Notice title={t('stock.archive.badge')} message={t('stock.archive.notice')} />
      )}
      {summary.isNegative && (
        <Notice
          status="error"
          title={t('stock.negative')}
          message={t('stock.item.negativeNotice')}
        />
      )}
      {summary.isLow && (
        <Notice
          status="error"
          message={t('stock.item.lowNotice', {
            level: formatExactQuantity(item.reorderLevel, item),
          })}
        />
      )}
      {(!item.archived || summary.qty !== 0) && <ItemMovementButtons itemId={itemId} />}
      <ItemOutlets summary={summary} />
      <SectionHeading>{t('stock.item.details')}</SectionHeading>
      <ItemDetails item={item} />
      {canSeeCost(member, isProduct(item)) && <ItemHistory item={item} />}
      <ItemMovements itemId={itemId} />
      <ItemRecipes item={item} />
      {canArchive && !item.archived && (
        <Button
          variant="danger"
          size="small"
          icon="trash-2"
          label={t('stock.item.delete')}
          onPress={() => removeItem(summary)}
        />
      )}
    </Sheet>
  );
}
