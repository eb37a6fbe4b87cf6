// The differences of one pending count or adjustment. A Manager approves or declines them here.
import { findPendingGroup, type Difference } from '@loafbook/core/stock/differences';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName, getUserName, joinDetails } from '@/features/shared/names';
import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks, usePermission } from '@/state/books';
import { Button, closeSheet, IconButton, Notice, Row, Sheet, Text, VirtualList } from '@/ui';

import { DifferenceRow } from './DifferenceRow';
import { DifferencesCard } from './DifferencesCard';
import { PendingBadge } from './PendingBadge';
import { useDecision, type DecisionStatus } from './useDecision';

export function ApprovalSheet(): ReactElement {
  const { t } = useTranslation();
  const { recordId } = useLocalSearchParams<'/stock/approvals/[recordId]'>();
  const { formatInstant } = useDateFormat();
  const canApprove = usePermission('supervise');
  const group = useBooks(findPendingGroup, recordId);
  const authorName = useBooks(getUserName, group?.userId ?? '');
  const outletName = useBooks(getRowName, 'outlet', group?.outletId ?? '');
  const { submitDecision, errorMessage } = useDecision();
  if (!group) {
    return (
      <UnavailableSheet
        title={t('movements.approvals.title')}
        message={t('movements.approvals.missing')}
      />
    );
  }

  const { differences } = group;

  async function decideAll(status: DecisionStatus): Promise<void> {
    if (await submitDecision(status, differences)) closeSheet();
  }

  function renderRow(difference: Difference): ReactElement {
    const declineButton = canApprove && differences.length > 1 && (
      <IconButton
        shape="circle"
        icon="slash"
        label={t('movements.approvals.declineLine', { name: difference.item.name })}
        onPress={() => submitDecision('declined', [difference])}
      />
    );
    return <DifferenceRow difference={difference} action={declineButton} />;
  }

  return (
    <Sheet
      title={t(`movements.approvals.types.${group.type}`)}
      overline={outletName}
      isScrollable={false}
      footer={
        canApprove && (
          <>
            {errorMessage ? <Notice status="error" message={errorMessage} /> : null}
            <Row>
              <Button
                flex={1}
                variant="secondary"
                label={t('movements.approvals.decline')}
                onPress={() => decideAll('declined')}
              />
              <Button
                flex={1}
                label={t('movements.approvals.approve')}
                onPress={() => decideAll('approved')}
              />
            </Row>
          </>
        )
      }
    >
      <VirtualList
        items={differences}
        getKey={(difference) => difference.id}
        renderRow={renderRow}
        header={
          <>
            <DifferencesCard differences={differences} />
            <Row justify="space-between" wrap>
              <Text variant="caption" color="secondary">
                {joinDetails(authorName, formatInstant(group.createdAt))}
              </Text>
              <PendingBadge />
            </Row>
          </>
        }
      />
    </Sheet>
  );
}
