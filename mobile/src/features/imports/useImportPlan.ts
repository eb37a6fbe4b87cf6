// Plans a file's rows in chunks, again whenever its layout or an answer changes.
import { splitIntoChunks } from '@loafbook/core/collections';
import type { ImportKind } from '@loafbook/core/imports/columns';
import type { Layout } from '@loafbook/core/imports/layout';
import {
  summarizePlan,
  type Answers,
  type PlanSummary,
  type RowPlan,
} from '@loafbook/core/imports/plan';
import { useEffect, useMemo, useState } from 'react';

import { getBooks, selectMember } from '@/state/books';

import { IMPORTERS, type Edit } from './importers';
import { yieldToEventLoop } from './yieldToEventLoop';

const CHUNK_ROW_COUNT = 250;

export interface ImportPlan extends PlanSummary {
  rows: RowPlan<Edit>[];
}

interface PlanState {
  /** The last finished plan. It is out of date while `progress` is a number. */
  plan: ImportPlan | null;
  progress: number | null;
}

export function useImportPlan(
  kind: ImportKind,
  layout: Layout,
  outletId: string,
  answers: Answers
): PlanState {
  const input = useMemo(() => ({ layout, outletId, answers }), [layout, outletId, answers]);
  const [result, setResult] = useState<{ input: typeof input; plan: ImportPlan } | null>(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    async function buildPlan(): Promise<void> {
      const books = getBooks();
      const planRow = IMPORTERS[kind].createPlanner({
        ...input,
        books,
        member: selectMember(books),
      });
      const rows: RowPlan<Edit>[] = [];
      for (const chunk of splitIntoChunks(input.layout.rows, CHUNK_ROW_COUNT)) {
        await yieldToEventLoop();
        if (isCancelled) return;
        rows.push(...chunk.map(planRow));
        setProgress(rows.length / input.layout.rows.length);
      }
      setResult({ input, plan: { rows, ...summarizePlan(rows) } });
    }
    void buildPlan();
    return () => {
      isCancelled = true;
    };
  }, [kind, input]);

  return { plan: result?.plan ?? null, progress: result?.input === input ? null : progress };
}
