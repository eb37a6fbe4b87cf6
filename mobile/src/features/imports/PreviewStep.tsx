// The last step of an import: what each row would do, and the button that saves it.
import type { ImportKind } from '@loafbook/core/imports/columns';
import type { Answers } from '@loafbook/core/imports/plan';
import { sortBy } from '@loafbook/core/collections';
import { formatDecimal } from '@loafbook/core/decimal';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, closeSheet, Notice, ProgressBar, Row, Sheet, showToast, VirtualList } from '@/ui';

import { PlanCounts } from './PlanCounts';
import { PlanRow } from './PlanRow';
import { QuestionFields } from './QuestionFields';
import { StockOutletField } from './StockOutletField';
import { useImportPlan } from './useImportPlan';
import { useImportSave } from './useImportSave';
import type { LayoutControls } from './useLayout';

interface PreviewStepProps {
  kind: ImportKind;
  fileName: string;
  controls: LayoutControls;
  onBack: () => void;
}

export function PreviewStep({ kind, fileName, controls, onBack }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { layout, outletId, selectOutlet } = controls;
  const [answers, setAnswers] = useState<Answers>({});
  const { plan, progress } = useImportPlan(kind, layout, outletId, answers);
  const { isSaving, savedCount, errorMessage, saveEdits } = useImportSave(kind, outletId);
  const edits = useMemo(() => plan?.rows.flatMap(({ edit }) => edit ?? []) ?? [], [plan]);
  const sortedRows = useMemo(
    () =>
      sortBy(
        plan?.rows ?? [],
        ({ action }) => Number(action !== 'skip'),
        ({ problems }) => Number(problems.length === 0),
        ({ action }) => Number(action === 'unchanged')
      ),
    [plan]
  );
  const isAnswered = plan?.questions.every(({ name }) => answers[name] !== undefined) ?? false;
  const isReady = isAnswered && progress === null;
  const isUpToDate = isReady && edits.length === 0;
  const hasStarted = isSaving || savedCount > 0;
  const rowCount = { count: edits.length, total: formatDecimal(edits.length) };

  async function saveImport(): Promise<void> {
    if (!(await saveEdits(edits))) return;
    showToast(t(`imports.${kind}.saved`, rowCount));
    closeSheet();
  }

  return (
    <Sheet
      title={t('imports.preview.title')}
      overline={fileName}
      isDirty={!isUpToDate}
      isScrollable={false}
      footer={
        <>
          {errorMessage !== null && <Notice status="error" message={errorMessage} />}
          {progress !== null && (
            <ProgressBar label={t('imports.preview.checking')} fraction={progress} />
          )}
          {hasStarted && (
            <ProgressBar label={t('imports.preview.saving')} fraction={savedCount / edits.length} />
          )}
          <Row gap="sm">
            <Button
              variant="secondary"
              label={t('imports.preview.back')}
              isDisabled={isSaving}
              onPress={onBack}
            />
            {isUpToDate ? (
              <Button flex={1} label={t('imports.preview.done')} onPress={() => closeSheet()} />
            ) : (
              <Button
                flex={1}
                label={t('imports.preview.save')}
                isDisabled={!isReady}
                isLoading={isSaving}
                onPress={saveImport}
              />
            )}
          </Row>
        </>
      }
    >
      <VirtualList
        items={isAnswered && !hasStarted ? sortedRows : []}
        getKey={({ rowNumber }) => String(rowNumber)}
        renderRow={(row) => <PlanRow row={row} />}
        header={
          hasStarted ? (
            <Notice
              title={t('imports.preview.savedCount', {
                saved: formatDecimal(savedCount),
                total: rowCount.total,
              })}
              message={t('imports.preview.resumeHint')}
            />
          ) : (
            <>
              {kind === 'items' && <StockOutletField value={outletId} onChange={selectOutlet} />}
              {plan && !isAnswered && (
                <Notice status="warning" message={t('imports.preview.unanswered')} />
              )}
              {plan && <QuestionFields plan={plan} answers={answers} onChange={setAnswers} />}
              {plan && isAnswered && <PlanCounts counts={plan.counts} />}
              {isUpToDate && <Notice message={t('imports.preview.nothingToSave')} />}
            </>
          )
        }
      />
    </Sheet>
  );
}
