// The rows of a count. The keyboard's next key moves to the following item.
import type { Item } from '@loafbook/core/stock/tables';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { VirtualList } from '@/ui';

import { setEntry } from './countDraft';
import type { CountEntries } from './countEntries';
import { CountRow } from './CountRow';

interface CountListProps {
  outletId: string;
  items: Item[];
  entries: CountEntries;
  header: ReactNode;
  empty: ReactNode;
}

export function CountList({
  outletId,
  items,
  entries,
  header,
  empty,
}: CountListProps): ReactElement {
  const inputsRef = useRef(new Map<string, TextInput | null>());

  function focusNextItem(item: Item): void {
    const nextItem = items[items.indexOf(item) + 1];
    if (nextItem) inputsRef.current.get(nextItem.id)?.focus();
  }

  return (
    <VirtualList
      items={items}
      getKey={(item) => item.id}
      renderRow={(item) => (
        // Without the key, a recycled row would keep the focus and type into another item.
        <CountRow
          key={item.id}
          item={item}
          entry={entries[item.id]}
          inputRef={(input) => void inputsRef.current.set(item.id, input)}
          onChange={(values) => setEntry(outletId, item.id, values)}
          onNextKey={() => focusNextItem(item)}
        />
      )}
      header={header}
      empty={empty}
    />
  );
}
