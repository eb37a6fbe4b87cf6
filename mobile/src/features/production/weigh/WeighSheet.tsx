// A run's scaled quantities, to tick off at the scale.
import { type ProductionRun } from '@loafbook/core/production/tables';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useBooks } from '@/state/books';
import { Button, closeSheet, Sheet } from '@/ui';

import { selectRunView } from '../runView';
import { WeighRow } from './WeighRow';

export function WeighSheet({ run }: { run: ProductionRun }): ReactElement {
  const { t } = useTranslation();
  const { recipeName, batchesLabel } = useBooks(selectRunView, run);
  return (
    <Sheet
      title={t('production.weigh.title')}
      overline={joinDetails(recipeName, batchesLabel)}
      footer={<Button label={t('production.weigh.done')} onPress={() => closeSheet()} />}
    >
      {run.inputs.map((input) => (
        <WeighRow key={input.itemId} {...input} />
      ))}
    </Sheet>
  );
}
