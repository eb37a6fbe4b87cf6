// The fields of an issue, waste or adjustment: how much, who took it and why.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { normalizeName } from '@loafbook/core/search';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormQuantityField } from '@/features/shared/FormQuantityField';
import { FormSuggestionField } from '@/features/shared/FormSuggestionField';
import { useBooks } from '@/state/books';
import { Segments } from '@/ui';

import { DIRECTIONS, type MoveForm } from './moveForm';

const DIRECTION_ICONS = { decrease: 'minus', increase: 'plus' } as const;

function selectMemberNames(books: Books): string[] {
  const members = books.listRows('member').filter((member) => member.active);
  return sortBy([...new Set(members.map((member) => member.name))], normalizeName);
}

export function MoveFields({ form }: { form: MoveForm }): ReactElement {
  const { t } = useTranslation();
  const memberNames = useBooks(selectMemberNames);
  const [item, type, direction] = useWatch({
    control: form.control,
    name: ['item', 'type', 'direction'],
  });
  const isIssue = type === 'issue';
  return (
    <>
      {type === 'adjust' && (
        <Segments
          label={t('movements.move.direction')}
          options={DIRECTIONS.map((value) => ({
            value,
            label: t(`movements.move.directions.${value}`),
            icon: DIRECTION_ICONS[value],
          }))}
          value={direction}
          onChange={(value) => form.setValue('direction', value)}
        />
      )}
      <FormQuantityField
        form={form}
        name="quantity"
        unitName="unit"
        remainderName="remainder"
        nextName={isIssue ? 'takenBy' : 'reason'}
        units={item}
        label={t('forms.quantityLabel')}
      />
      {isIssue && (
        <FormSuggestionField
          form={form}
          name="takenBy"
          nextName="reason"
          keypad="name"
          label={t('movements.move.takenBy')}
          suggestions={memberNames}
        />
      )}
      <FormSuggestionField
        form={form}
        name="reason"
        label={t('movements.move.reason')}
        placeholder={isIssue ? t('stock.fields.optional') : undefined}
        suggestions={t(`movements.move.usualReasons.${type}`, { returnObjects: true })}
      />
    </>
  );
}
