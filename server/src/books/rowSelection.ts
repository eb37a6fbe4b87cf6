import type { RowKind } from '@loafbook/core/books/tables';

import type { RowQuery } from '../store/bakeryStore';

/** Describes a subset of a bakery's rows: some whole tables, and some field values of others. */
export class RowSelection {
  private readonly tables = new Set<RowKind>();
  private readonly filters = new Map<RowKind, Map<string, Set<string>>>();

  get isEmpty(): boolean {
    return this.tables.size === 0 && this.filters.size === 0;
  }

  addQuery({ kind, filter }: RowQuery): void {
    if (!filter) {
      this.tables.add(kind);
      return;
    }
    const valuesByField = this.filters.get(kind) ?? new Map<string, Set<string>>();
    const values = valuesByField.get(filter.field) ?? new Set<string>();
    for (const value of filter.values) values.add(value);
    this.filters.set(kind, valuesByField.set(filter.field, values));
  }

  hasTable(kind: RowKind): boolean {
    return this.tables.has(kind);
  }

  hasValue(kind: RowKind, field: string, value: string): boolean {
    return this.hasTable(kind) || (this.filters.get(kind)?.get(field)?.has(value) ?? false);
  }

  hasRow(kind: RowKind, row: object): boolean {
    for (const [field, values] of this.filters.get(kind) ?? []) {
      if (values.has(Reflect.get(row, field))) return true;
    }
    return this.hasTable(kind);
  }

  listQueries(): RowQuery[] {
    const queries: RowQuery[] = [...this.tables].map((kind) => ({ kind }));
    for (const [kind, valuesByField] of this.filters) {
      for (const [field, values] of valuesByField) {
        queries.push({ kind, filter: { field, values: [...values] } });
      }
    }
    return queries;
  }
}
