// The fields of every form that records an expense.
import { LIMITS } from '@loafbook/core/limits';
import { z } from 'zod';

import { i18next } from '@/i18n';
import type { PickerOption } from '@/ui';

import { allowBlank, createMoneyField, createTextField } from '../shared/fieldSchemas';

export const expenseFieldsSchema = z.object({
  amount: createMoneyField(),
  category: z.string().min(1, i18next.t('finance.form.categoryRequired')),
  note: allowBlank(createTextField(LIMITS.noteLength)),
});

export function listCategoryOptions(): PickerOption[] {
  const categories = i18next.t('finance.categories', { returnObjects: true });
  return categories.map((category) => ({ value: category, label: category }));
}
