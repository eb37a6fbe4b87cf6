// The buttons that settle one open entry.
import {
  canSettleEntry,
  isOpen,
  isReapplicable,
  type ReviewEntry,
} from '@loafbook/core/review/entries';
import type { Rejection } from '@loafbook/core/review/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '@/state/books';
import { Button, closeSheet, Notice, requestConfirmation, Row } from '@/ui';

import { useSettlement } from './useSettlement';

function closeIfSaved(isSaved: boolean): void {
  if (isSaved) closeSheet();
}

export function EntryActions({ entry }: { entry: ReviewEntry }): ReactElement {
  const { t } = useTranslation();
  const { decideRejections, settleFlags, isSaving, errorMessage } = useSettlement();
  const member = useMember();
  const { rejection, flags, status } = entry;
  if (!canSettleEntry(member, entry)) {
    return <Notice status="info" title={t('review.own.title')} message={t('review.own.message')} />;
  }

  async function confirmDismissal(openRejection: Rejection): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('review.dismissal.title'),
      message: t('review.dismissal.message'),
      confirmLabel: t('review.dismissal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) closeIfSaved(await decideRejections('dismiss', [openRejection]));
  }

  return (
    <>
      {errorMessage && <Notice status="error" message={errorMessage} />}
      {rejection && isOpen(rejection) ? (
        <Row>
          <Button
            label={t('review.actions.dismiss')}
            variant="secondary"
            flex={2}
            isDisabled={isSaving}
            onPress={() => confirmDismissal(rejection)}
          />
          {isReapplicable(rejection) && (
            <Button
              label={t(status === 'held' ? 'review.actions.accept' : 'review.actions.enterAgain')}
              flex={3}
              isLoading={isSaving}
              onPress={() => decideRejections('accept', [rejection]).then(closeIfSaved)}
            />
          )}
        </Row>
      ) : (
        <Button
          label={t('review.actions.settle')}
          icon="check"
          isLoading={isSaving}
          onPress={() => settleFlags(flags).then(closeIfSaved)}
        />
      )}
    </>
  );
}
