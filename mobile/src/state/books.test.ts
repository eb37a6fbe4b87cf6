import { MemoryBooks } from '@loafbook/core/books/memoryBooks';
import type { Books } from '@loafbook/core/books/books';
import { MINUTE_MS } from '@loafbook/core/calendar';
import { act, renderHook } from '@testing-library/react-native';

import { useBooks, useToday } from './books';
import { workspaceStore, type Workspace } from './workspace';

const selectOutlets = jest.fn((source: Books, kind: string) =>
  source.findRows('outlet', 'kind', kind)
);
let books: MemoryBooks;

function openWorkspace() {
  books = new MemoryBooks();
  const bakery = { id: 'bakery', name: 'Bakery', timeZone: 'Africa/Lagos', createdAt: '' };
  books.putRow('bakery', { ...bakery, address: null, phone: null, currency: 'NGN' });
  const engine = { clock: { getTime: () => new Date().toISOString() } };
  const workspace = { books, revisions: {}, engine, identity: { bakeryId: bakery.id } };
  workspaceStore.setState(workspace as unknown as Workspace, true);
}

const renderOutlets = () =>
  renderHook((kind: string) => useBooks(selectOutlets, kind), { initialProps: 'shop' });

beforeEach(() => {
  selectOutlets.mockClear();
  openWorkspace();
  books.putRow('outlet', { id: 'first', name: 'Shop 1', kind: 'shop' });
});
afterEach(() => jest.useRealTimers());

describe('useBooks', () => {
  test('updates when a kind that the selector read changes', () => {
    const { result } = renderOutlets();
    books.putRow('outlet', { id: 'second', name: 'Shop 2', kind: 'shop' });
    act(() => workspaceStore.setState({ revisions: { outlet: 1 } }));

    expect(result.current).toHaveLength(2);
  });

  test('does not run the selector when another kind changes', () => {
    renderOutlets();
    act(() => workspaceStore.setState({ revisions: { sale: 1 } }));

    expect(selectOutlets).toHaveBeenCalledTimes(1);
  });

  test('runs the selector on a render only if an argument changed', () => {
    const { rerender } = renderOutlets();
    rerender('shop');
    rerender('van');

    expect(selectOutlets.mock.calls.map(([, kind]) => kind)).toEqual(['shop', 'van']);
  });

  test('updates when another member with equal revisions takes over', () => {
    const { result } = renderOutlets();
    act(openWorkspace);

    expect(result.current).toEqual([]);
  });

  test('accepts an inline selector that returns a new array', () => {
    const { result, rerender } = renderHook(() => useBooks((source) => source.listRows('outlet')));
    rerender(undefined);

    expect(result.current).toHaveLength(1);
  });
});

test("useToday changes at the bakery's midnight", () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-02T22:59:30Z') });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2026-03-02');

  act(() => jest.advanceTimersByTime(MINUTE_MS));
  expect(result.current).toBe('2026-03-03');
});
