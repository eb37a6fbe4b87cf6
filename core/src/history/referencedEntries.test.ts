import { MemoryBooks } from '../books/memoryBooks';
import type { Row } from '../books/tables';
import { includeEntries } from './referencedEntries';

const sale = { id: 'sale' } as Row<'sale'>;
const line = { id: 'line', saleId: sale.id } as Row<'saleLine'>;
const entries = { sale: [{ row: sale, children: { saleLine: [line] } }] };

describe('includeEntries', () => {
  it('adds a pruned row with its children', () => {
    const view = includeEntries(new MemoryBooks(), entries);
    expect(view.getRow('sale', sale.id)).toBe(sale);
    expect(view.findRows('saleLine', 'saleId', sale.id)).toEqual([line]);
  });

  it('leaves the books unchanged', () => {
    const books = new MemoryBooks();
    includeEntries(books, entries);
    expect(books.listRows('sale')).toEqual([]);
  });

  it("prefers the device's version of a row", () => {
    const books = new MemoryBooks();
    const deviceSale = { ...sale };
    books.putRow('sale', deviceSale);
    expect(includeEntries(books, entries).getRow('sale', sale.id)).toBe(deviceSale);
  });
});

test("the device's version of a child row takes precedence", () => {
  const books = new MemoryBooks();
  const deviceLine = { ...line, ordinal: 1 };
  books.putRow('saleLine', deviceLine);
  expect(includeEntries(books, entries).getRow('saleLine', line.id)).toBe(deviceLine);
});

test('without entries, the books are used as they are', () => {
  const books = new MemoryBooks();
  expect(includeEntries(books)).toBe(books);
});
