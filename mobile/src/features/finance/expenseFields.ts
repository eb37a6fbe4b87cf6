// The fields of every form that records an expense.
import type { Books } from '@loafbook/core/books/books';
import { isSameCategory, sumByCategory } from '@loafbook/core/finance/expenses';
import { LIMITS } from '@loafbook/core/limits';
import { z } from 'zod';

import { i18next } from '@/i18n';
import type { PickerOption } from '@/ui';

import { allowBlank, createMoneyField, createTextField } from '../shared/fieldSchemas';

export const expenseFieldsSchema = z.object({
  amount: createMoneyField(),
  category: z
    .string()
    .trim()
    .min(1, i18next.t('finance.form.categoryRequired'))
    .pipe(createTextField()),
  note: allowBlank(createTextField(LIMITS.noteLength)),
});

/** Lists `selectedCategory`, the usual categories and the bakery's own recent ones, once each. */
export function listCategoryOptions(books: Books, selectedCategory?: string): PickerOption[] {
  const categories = [
    ...(selectedCategory ? [selectedCategory] : []),
    ...i18next.t('finance.categories', { returnObjects: true }),
    ...sumByCategory(books.listRows('expenseTotal')).map(({ category }) => category),
  ];
  return categories
    .filter(
      (category, index) =>
        categories.findIndex((other) => isSameCategory(other, category)) === index
    )
    .map((category) => ({ value: category, label: category }));
}
