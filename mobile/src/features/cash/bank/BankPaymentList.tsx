// The payments of one day and method. Each method has a statement of its own to check against.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/state/books';
import { useIsOnline } from '@/state/syncStatus';
import { Chip, EmptyState, Row, Segments, showToast, VirtualList } from '@/ui';

import { DayPicker } from '../../shared/dates/DayPicker';
import type { CsvContent } from '../../shared/export/exportFiles';
import { ListHeading } from '../../shared/export/ListHeading';
import { HistoryFooter } from '../../shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '../../shared/history/HistoryOfflineNotice';
import { useDateFormat } from '../../shared/useDateFormat';
import { BankPaymentRow } from './BankPaymentRow';
import { BankTotals } from './BankTotals';
import { buildBankCheckCsvRows } from './paymentsCsv';
import { useBankPayments, type BankMethod } from './useBankPayments';

const METHODS: BankMethod[] = ['transfer', 'card'];

export function BankPaymentList(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormat();
  const today = useToday();
  const [day, setDay] = useState(today);
  const [method, setMethod] = useState<BankMethod>('transfer');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { payments, progress, setConfirmed } = useBankPayments(day, method);
  const isOnline = useIsOnline();
  const canExport = payments.length > 0 && (progress.status === 'complete' || !isOnline);

  function buildCsv(): CsvContent {
    return {
      title: t('cash.bank.title'),
      day,
      rows: buildBankCheckCsvRows(payments),
      warning: isOnline ? undefined : t('exports.partial.offline'),
    };
  }

  async function confirmAll(paymentIds: string[]): Promise<void> {
    if (!(await setConfirmed(paymentIds, true))) return;
    showToast(t('cash.bank.ticked', { count: paymentIds.length }), {
      onUndo: () => void setConfirmed(paymentIds, false),
    });
  }

  return (
    <>
      <VirtualList
        items={payments}
        getKey={(payment) => payment.id}
        renderRow={(payment) => (
          <BankPaymentRow
            payment={payment}
            onChange={(isConfirmed) => void setConfirmed([payment.id], isConfirmed)}
          />
        )}
        header={
          <>
            <Row wrap gap="xs">
              <Chip
                icon="calendar"
                label={formatRelativeDay(day)}
                onPress={() => setIsPickerOpen(true)}
              />
              <Segments
                label={t('cash.bank.method')}
                options={METHODS.map((value) => ({ value, label: t(`cash.tally.${value}`) }))}
                value={method}
                onChange={setMethod}
                isEdgeToEdge={false}
              />
            </Row>
            <HistoryOfflineNotice {...progress} />
            {payments.length > 0 && <BankTotals payments={payments} onConfirmAll={confirmAll} />}
            {canExport && (
              <ListHeading label={t('exports.headings.newestFirst')} buildCsv={buildCsv} />
            )}
          </>
        }
        empty={
          progress.status === 'complete' && (
            <EmptyState
              title={t('cash.bank.emptyTitle')}
              message={t(`cash.bank.emptyMessage.${method}`)}
            />
          )
        }
        footer={<HistoryFooter {...progress} />}
      />
      {isPickerOpen && (
        <DayPicker
          title={t('cash.bank.day')}
          value={day}
          maxDay={today}
          onChange={setDay}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
