// What moved, who recorded it, when and why, and the means to correct it.
import type { Books } from '@loafbook/core/books/books';
import { toMoney } from '@loafbook/core/money';
import { hasPermission } from '@loafbook/core/permissions';
import { formatQuantityChange } from '@loafbook/core/stock/entryUnits';
import { getReversalId } from '@loafbook/core/stock/movements';
import type { Movement } from '@loafbook/core/stock/tables';
import { getUndoPermission, isReversible } from '@loafbook/core/stock/undoMovements';
import { calculateValue } from '@loafbook/core/unitCost';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUserName, joinDetails } from '@/features/shared/names';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { selectMember, useBooks, useFormatMoney } from '@/state/books';
import { useHistoryEntry } from '@/state/history';
import { Button, LeadCard, Notice, Sheet, showToast, Text } from '@/ui';

import type { MovementProps } from './createMovementRoute';
import { MovementFacts } from './MovementFacts';
import { MovementLinks } from './MovementLinks';

type UndoStatus = 'available' | 'needsManager';

function selectUndoStatus(books: Books, movement: Movement): UndoStatus {
  const member = selectMember(books);
  return hasPermission(member, getUndoPermission(movement, member.userId))
    ? 'available'
    : 'needsManager';
}

export function MovementDetailsSheet({ entry, item }: MovementProps): ReactElement {
  const movement = entry.row;
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const reversal = useHistoryEntry('movement', getReversalId(movement.id)).entry?.row;
  const reverserName = useBooks(getUserName, reversal?.userId ?? '');
  const undoStatus = useBooks(selectUndoStatus, movement);
  const { submitFormRecord, errorMessage } = useRecordSubmission('stock.undo');
  const { type, cause, qty, unitCost, value = 0, reversesId } = movement;
  const isUndoable = isReversible(movement) && !reversal;

  async function undoMovement(): Promise<void> {
    const result = await submitFormRecord(
      { movementIds: [movement.id] },
      { history: { movement: [entry] } }
    );
    if (result.ok) showToast(t('movements.undo.done'));
  }

  function describeValue(): string | undefined {
    if (!unitCost) return undefined;
    const cost = formatMoney(calculateValue(item.factor, unitCost));
    return t('movements.detail.value', {
      value: formatMoney(toMoney(Math.abs(value))),
      cost: t('stock.costPerUnit', { cost, unit: item.purchaseUnit }),
    });
  }

  return (
    <Sheet
      title={item.name}
      overline={t('movements.detail.title')}
      footer={
        isUndoable &&
        undoStatus === 'available' && (
          <SubmitFooter
            errorMessage={errorMessage}
            variant="secondary"
            icon="corner-up-left"
            label={t('movements.undo.button')}
            onPress={undoMovement}
          />
        )
      }
    >
      <LeadCard
        color={qty > 0 ? 'teal' : 'yellow'}
        overline={joinDetails(
          reversesId && t('movements.detail.correction'),
          cause ? t(`stock.log.causes.${cause}`) : t(`stock.log.types.${type}`)
        )}
        figure={formatQuantityChange(qty, item)}
        caption={describeValue()}
      />
      {reversal && (
        <Notice
          status="reversed"
          message={t('movements.detail.reversed', { name: reverserName })}
        />
      )}
      <MovementFacts movement={movement} item={item} />
      <MovementLinks movement={movement} reversalId={reversal?.id} />
      {isUndoable && undoStatus === 'available' && type === 'receive' && (
        <Button
          variant="secondary"
          icon="edit-2"
          label={t('movements.correct.title')}
          onPress={() => router.push(`/stock/correct/${movement.id}`)}
        />
      )}
      {isUndoable && (
        <Text variant="caption" color="secondary">
          {t(`movements.undo.hints.${undoStatus}`)}
        </Text>
      )}
    </Sheet>
  );
}
