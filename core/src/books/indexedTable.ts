type Index<Row> = Map<unknown, Set<Row>>;

function addToIndex<Row>(index: Index<Row>, value: unknown, row: Row): void {
  index.set(value, (index.get(value) ?? new Set<Row>()).add(row));
}

/** Rows by id. The first search by a field builds an index, which later writes maintain. */
export class IndexedTable<Row extends { id: string }> {
  private readonly rowsById = new Map<string, Row>();
  private readonly indexes = new Map<keyof Row, Index<Row>>();

  getRow(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  listRows(): Row[] {
    return [...this.rowsById.values()];
  }

  findRows(field: keyof Row, value: string): Row[] {
    const index = this.indexes.get(field) ?? this.buildIndex(field);
    return [...(index.get(value) ?? [])];
  }

  putRow(row: Row): void {
    this.removeFromIndexes(row.id);
    this.rowsById.set(row.id, row);
    this.indexes.forEach((index, field) => addToIndex(index, row[field], row));
  }

  removeRow(id: string): void {
    this.removeFromIndexes(id);
    this.rowsById.delete(id);
  }

  private buildIndex(field: keyof Row): Index<Row> {
    const index: Index<Row> = new Map();
    this.rowsById.forEach((row) => addToIndex(index, row[field], row));
    this.indexes.set(field, index);
    return index;
  }

  private removeFromIndexes(id: string): void {
    const row = this.rowsById.get(id);
    if (!row) return;
    this.indexes.forEach((index, field) => {
      const rows = index.get(row[field]);
      if (rows?.delete(row) && rows.size === 0) index.delete(row[field]);
    });
  }
}
