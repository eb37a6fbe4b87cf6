// Accepts or dismisses, at once, what one deactivated member has sent.
import { groupBy } from '@loafbook/core/collections';
import { sumMoney, ZERO_MONEY } from '@loafbook/core/money';
import type { HeldGroup } from '@loafbook/core/review/entries';
import type { Rejection } from '@loafbook/core/review/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBooks, useBooks, useFormatMoney } from '@/state/books';
import { Button, Column, LeadCard, Notice, requestConfirmation } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { describeStoredRecord } from '../sync/describeRecord';
import { useSettlement } from './useSettlement';

export function HeldGroupCard({ group }: { group: HeldGroup }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const name = useBooks(getUserName, group.userId);
  const { decideRejections, isSaving, errorMessage } = useSettlement();

  /** One line for each type: "12 × Sale · ₦14,400". */
  function summarizeRecords(rejections: Rejection[]): string[] {
    const descriptions = rejections.map((rejection) => describeStoredRecord(getBooks(), rejection));
    return [...groupBy(descriptions, ({ title }) => title)].map(([title, records]) => {
      const total = sumMoney(records, ({ amount }) => amount ?? ZERO_MONEY);
      return joinDetails(`${records.length} × ${title}`, total > 0 && formatMoney(total));
    });
  }

  async function decideAll(decision: 'accept' | 'dismiss', rejections: Rejection[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`review.held.${decision}.title`, { name }),
      message: [...summarizeRecords(rejections), '', t(`review.held.${decision}.message`)].join(
        '\n'
      ),
      confirmLabel: t(`review.actions.${decision}`),
      isDestructive: decision === 'dismiss',
    });
    if (isConfirmed) await decideRejections(decision, rejections);
  }

  return (
    <LeadCard
      color="yellow"
      overline={t('review.held.overline')}
      title={t('review.held.title', { name, count: group.rejections.length })}
      caption={t('review.held.caption')}
    >
      <Column gap="xs">
        {errorMessage && (
          <Notice status="error" title={t('review.held.failed')} message={errorMessage} />
        )}
        {group.held.length > 0 && (
          <Button
            label={t('review.held.accept.button')}
            variant="dark"
            isLoading={isSaving}
            onPress={() => decideAll('accept', group.held)}
          />
        )}
        <Button
          label={t('review.held.dismiss.button')}
          variant="secondary"
          size="small"
          isDisabled={isSaving}
          onPress={() => decideAll('dismiss', group.rejections)}
        />
      </Column>
    </LeadCard>
  );
}
