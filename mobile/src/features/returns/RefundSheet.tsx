// The part that every return shares: how the refund is paid, and saving it.
import type { ReferencedEntries } from '@loafbook/core/history/referencedEntries';
import { ZERO_MONEY, type Money } from '@loafbook/core/money';
import type { RecordData } from '@loafbook/core/records/registry';
import { sumPayments } from '@loafbook/core/sales/amounts';
import { splitRefund, type RefundChoice } from '@loafbook/core/sales/returnDraft';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomer } from '@/features/customers/useCustomer';
import { AmountRow } from '@/features/sales/AmountRow';
import { useTill } from '@/features/sales/useTill';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useFormatMoney } from '@/state/books';
import { SectionHeading, Segments, Sheet, Toggle } from '@/ui';

interface RefundSheetProps {
  title: string;
  overline?: string;
  /** The return cannot be saved while `lines` is empty. */
  draft: Pick<RecordData<'sale.return'>, 'saleId' | 'customerId' | 'lines'>;
  total: Money;
  initialChoice: RefundChoice;
  history?: ReferencedEntries;
  isDirty: boolean;
  children: ReactNode;
}

export function RefundSheet({
  draft,
  total,
  initialChoice,
  history,
  children,
  ...sheetProps
}: RefundSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const till = useTill();
  const customer = useCustomer(draft.customerId ?? null);
  const [choice, setChoice] = useState(initialChoice);
  const { submitFormRecord, errorMessage } = useRecordSubmission('sale.return');
  const balance = customer?.balance ?? ZERO_MONEY;
  const refunds = splitRefund(total, choice, balance);
  const isCoveredByDebt =
    choice.reducesDebt && balance > 0 && sumPayments(refunds, choice.method) === 0;

  async function saveReturn(): Promise<void> {
    if (!till) return;
    const result = await submitFormRecord({ ...till, ...draft, refunds }, { history });
    if (result.ok) router.replace(`/sales/${result.id}`);
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {refunds.map(({ method, amount }) => (
            <AmountRow
              key={method}
              size="medium"
              label={t(`returns.refunds.${method}`)}
              amount={amount}
            />
          ))}
          <SubmitFooter
            label={t('returns.save')}
            errorMessage={till ? errorMessage : t('returns.noOutlet')}
            isDisabled={!till || draft.lines.length === 0}
            onPress={saveReturn}
          />
        </>
      }
    >
      {children}
      <SectionHeading>{t('returns.refundBy')}</SectionHeading>
      {customer && balance > 0 && (
        <Toggle
          label={t('returns.reduceDebt')}
          hint={t('returns.owes', { name: customer.name, balance: formatMoney(balance) })}
          value={choice.reducesDebt}
          onChange={(reducesDebt) => setChoice({ ...choice, reducesDebt })}
        />
      )}
      {!isCoveredByDebt && (
        <Segments
          label={t('returns.refundBy')}
          color="plum"
          options={MONEY_METHODS.map((value) => ({ value, label: t(`sales.methods.${value}`) }))}
          value={choice.method}
          onChange={(method) => setChoice({ ...choice, method })}
        />
      )}
    </Sheet>
  );
}
