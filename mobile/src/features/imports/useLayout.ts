// A file's detected layout, with the user's corrections on top.
import type { ColumnMapping, ImportField, ImportKind } from '@loafbook/core/imports/columns';
import { buildLayout, detectHeaderIndex, type Layout } from '@loafbook/core/imports/layout';
import type { Worksheet } from '@loafbook/core/imports/table';
import { useMemo, useState } from 'react';

import { useOutlets, useWorkingOutlet } from '@/state/outlets';

export interface LayoutControls {
  layout: Layout;
  worksheet: Worksheet;
  headerIndex: number;
  /** Empty for a driver, who has no store or shop and imports only customers. */
  outletId: string;
  selectOutlet: (outletId: string) => void;
  selectHeader: (worksheet: Worksheet, headerIndex?: number) => void;
  selectColumn: (field: ImportField, columnIndex: number | undefined) => void;
}

export function useLayout(kind: ImportKind, firstWorksheet: Worksheet): LayoutControls {
  // Both are read once, so that a sync cannot change the layout beneath a preview or a save.
  const [outlets] = useState(useOutlets());
  const [outletId, selectOutlet] = useState(useWorkingOutlet('counter')?.id ?? '');
  const [{ worksheet, headerIndex }, setHeader] = useState(() => ({
    worksheet: firstWorksheet,
    headerIndex: detectHeaderIndex(firstWorksheet.rows),
  }));
  const [corrections, setCorrections] = useState<ColumnMapping>({});

  const layout = useMemo(() => {
    const detected = buildLayout(kind, worksheet.rows, headerIndex, {
      selected: outlets.find(({ id }) => id === outletId)?.name ?? '',
      others: outlets.filter(({ id }) => id !== outletId).map(({ name }) => name),
    });
    return { ...detected, mapping: { ...detected.mapping, ...corrections } };
  }, [kind, worksheet, headerIndex, outlets, outletId, corrections]);

  function selectHeader(selected: Worksheet, index = detectHeaderIndex(selected.rows)): void {
    setHeader({ worksheet: selected, headerIndex: index });
    setCorrections({});
  }

  /** A column feeds one field, so the field that had it loses it. */
  function selectColumn(field: ImportField, columnIndex: number | undefined): void {
    const previous = Object.entries(layout.mapping).find(
      ([, index]) => index !== undefined && index === columnIndex
    );
    setCorrections({
      ...corrections,
      ...(previous && { [previous[0]]: undefined }),
      [field]: columnIndex,
    });
  }

  return { layout, worksheet, headerIndex, outletId, selectOutlet, selectHeader, selectColumn };
}
