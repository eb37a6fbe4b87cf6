// One row of a file in the preview: its outcome, values and problems.
import type { RowPlan } from '@loafbook/core/imports/plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { ListRow, Row, StatusBadge, Text } from '@/ui';

import { describeEdit, describeProblem, truncateText } from './describeRow';
import type { Edit } from './importers';

const BADGES = {
  add: { status: 'success', icon: 'plus' },
  update: { status: 'info', icon: 'edit-2' },
  unchanged: { status: 'neutral', icon: 'check' },
  skip: { status: 'error', icon: 'slash' },
} as const;

export function PlanRow({ row }: { row: RowPlan<Edit> }): ReactElement {
  const { t } = useTranslation();
  const values = useBooks(describeEdit, row.edit);
  return (
    <ListRow title={truncateText(row.name) || t('imports.preview.noName')} subtitle={values}>
      {row.problems.map((problem) => (
        <Text key={`${problem.field}:${problem.code}`} variant="caption" color="red">
          {describeProblem(problem)}
        </Text>
      ))}
      <Row gap="xs" wrap>
        <StatusBadge {...BADGES[row.action]} label={t(`imports.actions.${row.action}`)} />
        <Text variant="caption" color="secondary">
          {t('imports.row', { row: row.rowNumber })}
        </Text>
      </Row>
    </ListRow>
  );
}
