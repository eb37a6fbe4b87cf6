// Restricts the stock list to one outlet. Hidden when the bakery has only one.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/features/shared/FilterChip';
import { useOutlets } from '@/state/outlets';

interface OutletFilterProps {
  /** Undefined means every outlet. */
  outletId: string | undefined;
  onChange: (outletId: string | undefined) => void;
}

export function OutletFilter({ outletId, onChange }: OutletFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const options = useOutlets().map(({ id, name }) => ({ value: id, label: name }));
  if (options.length < 2) return null;
  return (
    <View style={styles.filter}>
      <FilterChip
        icon="map-pin"
        label={t('stock.list.outlet')}
        allLabel={t('stock.list.allOutlets')}
        options={options}
        value={outletId}
        onChange={onChange}
      />
    </View>
  );
}

// A long outlet name must leave room for the search field beside it.
const styles = StyleSheet.create({ filter: { maxWidth: '42%' } });
