// One read-only row of the audit log.
import type { Books } from '@loafbook/core/books/books';
import { formatStockQuantity } from '@loafbook/core/quantity';
import { formatQuantityChange } from '@loafbook/core/stock/entryUnits';
import type { Item, Movement } from '@loafbook/core/stock/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName, getUserName, joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks } from '@/state/books';
import { ListRow, StatusBadge, Text } from '@/ui';

import { describeMovement, listMovementBadges } from './describeMovement';

interface MovementDetails {
  item: Item | undefined;
  userName: string;
  /** Null in a bakery with one outlet. */
  outletName: string | null;
}

function selectDetails(books: Books, movement: Movement): MovementDetails {
  const hasSeveralOutlets = books.listRows('outlet').length > 1;
  return {
    item: books.getRow('item', movement.itemId),
    userName: getUserName(books, movement.userId),
    outletName: hasSeveralOutlets ? getRowName(books, 'outlet', movement.outletId) : null,
  };
}

interface MovementRowProps {
  movement: Movement;
  /** For a list of one item's movements. */
  isItemNameHidden?: boolean;
  /** See `findLateMovementIds`. */
  isLate?: boolean;
}

export function MovementRow({
  movement,
  isItemNameHidden,
  isLate = false,
}: MovementRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const { item, userName, outletName } = useBooks(selectDetails, movement);
  if (!item) return null;

  const { qty, balanceAfter, reason, createdAt } = movement;
  const description = describeMovement(movement, t);
  return (
    <ListRow
      title={isItemNameHidden ? description : item.name}
      titleVariant={isItemNameHidden ? 'bodyBold' : 'rowTitle'}
      subtitle={joinDetails(!isItemNameHidden && description, reason, outletName)}
      onPress={() => router.push(`/stock/movement/${movement.id}`)}
      value={formatQuantityChange(qty, item)}
      valueColor={qty > 0 ? 'teal' : 'primary'}
      valueCaption={t('stock.log.balance', {
        quantity: formatStockQuantity(balanceAfter, item),
      })}
    >
      <Text variant="caption" color="tertiary">
        {joinDetails(userName, formatInstant(createdAt))}
      </Text>
      {listMovementBadges(movement, isLate, t).map((badge) => (
        <StatusBadge key={badge.label} {...badge} />
      ))}
    </ListRow>
  );
}
