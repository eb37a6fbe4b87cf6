// The receive form's supplier: one of those remembered, or a new name.
import type { Books } from '@loafbook/core/books/books';
import { groupBy, sortBy } from '@loafbook/core/collections';
import { normalizeName } from '@loafbook/core/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSuggestionField } from '@/features/shared/FormSuggestionField';
import { useBooks } from '@/state/books';

import type { ReceiveForm } from './receiveForm';

/** Whoever last supplied the most items comes first. */
function selectSupplierNames(books: Books): string[] {
  const itemsBySupplier = groupBy(books.listRows('item'), (item) => item.lastSupplier);
  return sortBy(
    books.listRows('supplier').map(({ name }) => name),
    (name) => -(itemsBySupplier.get(name)?.length ?? 0),
    normalizeName
  );
}

export function SupplierField({ form }: { form: ReceiveForm }): ReactElement {
  const { t } = useTranslation();
  const supplierNames = useBooks(selectSupplierNames);
  return (
    <FormSuggestionField
      form={form}
      name="supplier"
      keypad="name"
      label={t('stock.fields.supplier')}
      placeholder={t('stock.fields.optional')}
      suggestions={supplierNames}
      selectTextOnFocus
    />
  );
}
