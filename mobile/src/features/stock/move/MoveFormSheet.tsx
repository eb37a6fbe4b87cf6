// The form that issues, wastes or adjusts one item at the working outlet.
import { zodResolver } from '@hookform/resolvers/zod';
import { formatExactQuantity, formatQuantityChange } from '@loafbook/core/stock/entryUnits';
import { getOutletStock } from '@loafbook/core/stock/levels';
import type { Item } from '@loafbook/core/stock/tables';
import { useCallback, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { WorkingOutletField } from '@/features/shared/WorkingOutletField';
import { useBooks, usePermission } from '@/state/books';
import { closeSheet, Notice, Segments, Sheet, showToast } from '@/ui';

import { ApprovalsLink } from '../approvals/ApprovalsLink';
import { formatInlineName } from '../formatInlineName';
import { showUndoToast } from '../movement/showUndoToast';
import { useStockOutlet } from '../useStockOutlet';
import { MoveFields } from './MoveFields';
import { createMoveValues, MOVE_TYPES, moveSchema, type Move, type MoveType } from './moveForm';

interface MoveFormSheetProps {
  initialItem: Item;
  initialType: MoveType;
}

export function MoveFormSheet({ initialItem, initialType }: MoveFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const outlet = useStockOutlet();
  const canApprove = usePermission('supervise');
  const form = useForm({
    resolver: zodResolver(moveSchema),
    defaultValues: createMoveValues(initialItem, initialType),
  });
  const { control, setFocus, setValue } = form;
  const { dirtyFields, isSubmitting } = form.formState;
  const [item, type] = useWatch({ control, name: ['item', 'type'] });
  const onHand = useBooks(getOutletStock, item.id, outlet.id);
  const { submitFormRecord, errorMessage } = useRecordSubmission(`stock.${type}`);
  const focusQuantity = useCallback(() => setFocus('quantity'), [setFocus]);
  const needsApproval = type === 'adjust' && !canApprove;

  function selectType(selectedType: MoveType): void {
    setValue('type', selectedType);
    form.clearErrors();
  }

  async function saveMove(move: Move): Promise<void> {
    const result = await submitFormRecord({ ...move, itemId: item.id, outletId: outlet.id });
    if (!result.ok) return;
    const name = formatInlineName(item.name);
    if (needsApproval) {
      showToast(t('movements.move.awaitingApproval', { name }));
    } else {
      const formatQuantity = type === 'adjust' ? formatQuantityChange : formatExactQuantity;
      const details = { name, quantity: formatQuantity(move.qty, item), takenBy: move.takenBy };
      showUndoToast(t(`movements.move.saved.${type}`, details), result.id);
    }
    closeSheet();
  }

  return (
    <Sheet
      title={item.name}
      overline={joinDetails(
        outlet.name,
        t('movements.move.onHand', { quantity: formatExactQuantity(onHand, item) })
      )}
      isDirty={
        dirtyFields.quantity || dirtyFields.remainder || dirtyFields.takenBy || dirtyFields.reason
      }
      onShow={focusQuantity}
      footer={
        <SubmitFooter
          errorMessage={errorMessage}
          label={t(needsApproval ? 'movements.approvals.request' : `movements.move.save.${type}`)}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(saveMove)}
        />
      }
    >
      <Segments
        label={t('movements.move.type')}
        color="orange"
        options={MOVE_TYPES.map((value) => ({ value, label: t(`movements.move.types.${value}`) }))}
        value={type}
        onChange={selectType}
      />
      {type === 'issue' && <Notice message={t('movements.move.issueNotice')} />}
      {needsApproval && <Notice message={t('movements.move.approvalNotice')} />}
      <MoveFields form={form} />
      <WorkingOutletField />
      {type === 'adjust' && <ApprovalsLink />}
    </Sheet>
  );
}
