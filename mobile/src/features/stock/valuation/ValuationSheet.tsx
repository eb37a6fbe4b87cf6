// What the stock is worth, now or at the end of a past day, and the buttons for its exports.
import { canSeeCost, ITEM_CATEGORIES, type ItemCategory } from '@loafbook/core/stock/tables';
import { countUnpricedItems, listValuedItems } from '@loafbook/core/stock/valuationLines';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useMember } from '@/state/books';
import { usePendingRecords } from '@/state/syncStatus';
import { Notice, Row, SectionHeading, Segments, Sheet, VirtualList } from '@/ui';

import { ExportButton } from '../../shared/export/ExportButton';
import { buildItemsCsv } from '../buildItemsCsv';
import { buildValuationCsv } from './buildValuationCsv';
import { useStockListPdf } from './useStockListPdf';
import { useValuationLines } from './useValuationLines';
import { useValuationPdf } from './useValuationPdf';
import { ValuationFilters, type ValuationFilter } from './ValuationFilters';
import { getCategoryLabel } from './valuationLabels';
import { ValuationPlaceholder } from './ValuationPlaceholder';
import { ValuationTotals } from './ValuationTotals';
import { ValuedItemRow } from './ValuedItemRow';

export function ValuationSheet(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const unsentCount = usePendingRecords().length;
  const [filter, setFilter] = useState<ValuationFilter>({});
  const [category, setCategory] = useState<ItemCategory>('raw');
  const { day, outletId } = filter;
  const valuation = useValuationLines(filter);
  const { lines } = valuation;
  const valuedItems = useBooks(listValuedItems, lines);
  const buildValuationPdf = useValuationPdf(lines, day, outletId);
  const buildStockListPdf = useStockListPdf();

  const hasLines = lines.length > 0;
  const categoryOptions = ITEM_CATEGORIES.filter((value) =>
    canSeeCost(member, value === 'finished')
  ).map((value) => ({ value, label: getCategoryLabel(value) }));

  return (
    <Sheet
      title={t('valuation.title')}
      overline={t('stock.title')}
      isScrollable={false}
      footer={
        <Row wrap>
          <ExportButton
            canGrow
            variant="secondary"
            label={t('valuation.stockList.title')}
            buildPdf={buildStockListPdf}
            buildCsv={buildItemsCsv}
          />
          <ExportButton
            canGrow
            isDisabled={!valuation.isLoaded}
            buildPdf={buildValuationPdf}
            buildCsv={() => buildValuationCsv(lines, day)}
          />
        </Row>
      }
    >
      <VirtualList
        items={valuedItems.filter(({ item }) => item.category === category)}
        getKey={({ item }) => item.id}
        renderRow={(valuedItem) => <ValuedItemRow valuedItem={valuedItem} />}
        header={
          <>
            <ValuationFilters filter={filter} onChange={setFilter} />
            {hasLines && (
              <>
                {day !== undefined && unsentCount > 0 && (
                  <Notice
                    status="warning"
                    message={t('valuation.unsent', { count: unsentCount })}
                  />
                )}
                <ValuationTotals
                  lines={lines}
                  day={day}
                  unpricedCount={countUnpricedItems(valuedItems)}
                />
                <SectionHeading>{t('valuation.byItem')}</SectionHeading>
                <Segments
                  label={t('stock.fields.category')}
                  options={categoryOptions}
                  value={category}
                  onChange={setCategory}
                />
              </>
            )}
          </>
        }
        empty={
          hasLines ? (
            <Notice message={t('valuation.emptyCategory')} />
          ) : (
            <ValuationPlaceholder valuation={valuation} isFiltered={Boolean(day ?? outletId)} />
          )
        }
      />
    </Sheet>
  );
}
