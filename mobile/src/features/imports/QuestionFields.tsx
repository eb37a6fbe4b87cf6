// Asks what a file leaves open: its decimal mark, and new items' category and unit.
import { applyDecimalMark, DECIMAL_MARKS } from '@loafbook/core/imports/numbers';
import {
  DEFAULT_UNITS,
  type Answers,
  type PlanSummary,
  type Question,
} from '@loafbook/core/imports/plan';
import { normalizeName } from '@loafbook/core/search';
import { ITEM_CATEGORIES, type ItemCategory } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/ui';

/** Further labels take the general answer. */
const MAX_LABEL_FIELD_COUNT = 30;

interface QuestionFieldsProps {
  plan: PlanSummary;
  answers: Answers;
  onChange: (answers: Answers) => void;
}

export function QuestionFields({ plan, answers, onChange }: QuestionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const findQuestion = (name: Question['name']): Question | undefined =>
    plan.questions.find((question) => question.name === name);
  const numberQuestion = findQuestion('decimalMark');
  const unitQuestion = findQuestion('unit');
  const categoryOptions = ITEM_CATEGORIES.map((value) => ({
    value,
    label: t(`stock.categories.${value}`),
  }));
  const labels = answers.category ? plan.categoryLabels.slice(0, MAX_LABEL_FIELD_COUNT) : [];

  function setLabelCategory(label: string, category: ItemCategory): void {
    const categoryByLabel = new Map(answers.categoryByLabel).set(normalizeName(label), category);
    onChange({ ...answers, categoryByLabel });
  }

  return (
    <>
      {numberQuestion && (
        <SelectField
          label={t('imports.questions.decimalMark', { example: numberQuestion.example })}
          options={DECIMAL_MARKS.map((value) => ({
            value,
            label: String(Number(applyDecimalMark(numberQuestion.example, value))),
            description: t(`imports.questions.marks.${value}`),
          }))}
          value={answers.decimalMark}
          onChange={(decimalMark) => onChange({ ...answers, decimalMark })}
        />
      )}
      {findQuestion('category') && (
        <SelectField
          label={t('imports.questions.category')}
          options={categoryOptions}
          value={answers.category}
          onChange={(category) => onChange({ ...answers, category })}
        />
      )}
      {labels.map((label) => (
        <SelectField
          key={label}
          label={t('imports.questions.label', { label })}
          options={categoryOptions}
          value={answers.categoryByLabel?.get(normalizeName(label)) ?? answers.category}
          onChange={(category) => setLabelCategory(label, category)}
        />
      ))}
      {unitQuestion && (
        <SelectField
          label={t('imports.questions.unit')}
          hint={t('imports.questions.unitHint', { example: unitQuestion.example })}
          options={DEFAULT_UNITS.map((value) => ({
            value,
            label: t(`imports.questions.units.${value}`),
          }))}
          value={answers.unit}
          onChange={(unit) => onChange({ ...answers, unit })}
        />
      )}
    </>
  );
}
