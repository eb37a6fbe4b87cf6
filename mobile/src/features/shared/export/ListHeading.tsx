// The line above a list's rows: its label, and the button that exports it as CSV.
import type { ReactElement } from 'react';

import { Column, Row, SectionHeading } from '@/ui';

import { ExportButton } from './ExportButton';
import type { BuildCsvContent } from './exportFiles';

interface ListHeadingProps {
  label: string;
  buildCsv: BuildCsvContent;
}

export function ListHeading({ label, buildCsv }: ListHeadingProps): ReactElement {
  return (
    <Row>
      <Column flex={1}>
        <SectionHeading>{label}</SectionHeading>
      </Column>
      <ExportButton variant="secondary" size="small" buildCsv={buildCsv} />
    </Row>
  );
}
