// One item: its stock and value, its details and its recent movements.
import { formatPurchaseQuantity, ZERO_QUANTITY } from '@loafbook/core/quantity';
import { listMovements } from '@loafbook/core/stock/auditLog';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { canSeeCost, isProduct } from '@loafbook/core/stock/tables';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectItemDrawing } from '@/features/shared/itemDrawing';
import { useBooks, useFormatMoney, useMember } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import {
  Button,
  Drawing,
  IconButton,
  LeadCard,
  ListCard,
  ListRow,
  Notice,
  SectionLabel,
  Sheet,
  Text,
} from '@/ui';

import { ItemDetails } from './ItemDetails';
import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { MovementRow } from './MovementRow';
import { useStockSummary } from './useStockSummary';

const RECENT_MOVEMENT_COUNT = 10;

export function ItemSheet(): ReactElement {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const member = useMember();
  const formatMoney = useFormatMoney();
  const outlets = useOutlets();
  const summary = useStockSummary(itemId);
  const movements = useBooks(listMovements, itemId).slice(0, RECENT_MOVEMENT_COUNT);
  if (!summary) {
    return <UnavailableSheet title={t('stock.item.title')} message={t('stock.item.missing')} />;
  }

  const { item } = summary;
  const valueText = item.unitCost
    ? t('stock.item.worth', { value: formatMoney(summary.value) })
    : t('stock.item.unknownValue');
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
      footer={
        <Button
          label={t('stock.receive.title')}
          onPress={() => router.push({ pathname: '/stock/receive', params: { itemId } })}
        />
      }
    >
      <LeadCard
        color={summary.isLow || summary.isNegative ? 'yellow' : 'teal'}
        overline={t('stock.item.onHand')}
        figure={formatPurchaseQuantity(summary.qty, item)}
        caption={canSeeCost(member, isProduct(item)) ? valueText : undefined}
        trailing={<Drawing name={selectItemDrawing(item)} size={72} />}
      />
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

      {outlets.length > 1 && (
        <>
          <SectionLabel>{t('stock.item.outlets')}</SectionLabel>
          <ListCard aria-label={t('stock.item.outlets')}>
            {outlets.map(({ id, name }) => {
              const qty = summary.outlets[id] ?? ZERO_QUANTITY;
              return (
                <ListRow
                  key={id}
                  title={name}
                  titleVariant="body"
                  value={formatPurchaseQuantity(qty, item)}
                  valueColor={qty < 0 ? 'red' : 'primary'}
                />
              );
            })}
          </ListCard>
        </>
      )}

      <SectionLabel>{t('stock.item.details')}</SectionLabel>
      <ItemDetails item={item} />

      <SectionLabel>{t('stock.item.movements')}</SectionLabel>
      {movements.length === 0 ? (
        <Text color="secondary">{t('stock.item.noMovements')}</Text>
      ) : (
        <ListCard aria-label={t('stock.item.movements')}>
          {movements.map((movement) => (
            <MovementRow key={movement.id} movement={movement} isItemNameHidden />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
