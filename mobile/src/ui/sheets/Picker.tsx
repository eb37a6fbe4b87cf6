// A searchable, virtualised list of options that covers the sheet or screen beneath it.
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { useSearch } from '@/hooks/useSearch';

import { Button } from '../buttons/Button';
import { FlatPressable } from '../buttons/FlatPressable';
import { Notice } from '../feedback/Notice';
import { SearchField } from '../fields/SearchField';
import { ListRow } from '../lists/ListRow';
import { VirtualList } from '../lists/VirtualList';
import { Icon } from '../text/Icon';
import { PickerModal } from './PickerModal';

export interface PickerOption<Value = string> {
  value: Value;
  label: string;
  description?: string;
  /** Searched instead of `label` and `description`. */
  searchText?: string;
}

export interface PickerSelection<Value> {
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  /** A footer button for creating an option. `onPress` receives the search text. */
  addAction?: { label: string; onPress: (query: string) => void };
}

interface PickerProps<Value> extends PickerSelection<Value> {
  title: string;
  onClose: () => void;
}

function getOptionText({ label, description = '', searchText }: PickerOption): string {
  return searchText ?? `${label} ${description}`;
}

export function Picker<Value extends string>({
  title,
  options,
  value,
  onChange,
  addAction,
  onClose,
}: PickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [query, setQuery] = useState('');
  const matches = useSearch(options, getOptionText, query);

  // autoFocus would fire while the dialog beneath still traps focus.
  const searchRef = useRef<TextInput>(null);
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    if (isShown && isWide) searchRef.current?.focus();
  }, [isShown, isWide]);

  function selectOption(option: PickerOption<Value>): void {
    onClose();
    onChange(option.value);
  }

  function selectOnlyMatch(): void {
    const [match] = matches;
    if (match && matches.length === 1) selectOption(match);
  }

  function handleAdd(): void {
    onClose();
    addAction?.onPress(query.trim());
  }

  return (
    <PickerModal
      title={title}
      isScrollable={false}
      onShow={() => setIsShown(true)}
      onClose={onClose}
      footer={
        addAction && (
          <Button variant="secondary" icon="plus" label={addAction.label} onPress={handleAdd} />
        )
      }
    >
      <VirtualList
        items={matches}
        listboxLabel={title}
        getKey={(option) => option.value}
        header={
          <SearchField
            label={t('common.search.label')}
            value={query}
            onChangeText={setQuery}
            blurOnSubmit={!isWide}
            onSubmitEditing={selectOnlyMatch}
            ref={searchRef}
          />
        }
        empty={
          <Notice
            message={
              options.length > 0
                ? t('common.picker.noMatches', { query })
                : t('common.picker.empty')
            }
          />
        }
        renderRow={(option) => (
          <FlatPressable
            role="option"
            isSingleTap
            aria-selected={option.value === value}
            onPress={() => selectOption(option)}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon name="check" color="teal" />}
            />
          </FlatPressable>
        )}
      />
    </PickerModal>
  );
}
