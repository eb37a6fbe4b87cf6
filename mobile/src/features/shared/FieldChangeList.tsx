// The recent changes to a row's logged fields, newest first, with who made each and when.
import type { Books } from '@loafbook/core/books/books';
import { sortVersions } from '@loafbook/core/review/fieldVersions';
import type { FieldVersion } from '@loafbook/core/review/tables';
import type { ReactElement } from 'react';

import { useBooks } from '@/state/books';
import { ListCard, ListRow, SectionHeading } from '@/ui';

import { getUserName, joinDetails } from './names';
import { useDateFormat } from './useDateFormat';

type DescribeChange = (books: Books, version: FieldVersion) => string;

interface FieldChangeListProps {
  title: string;
  subjectId: string;
  describeChange: DescribeChange;
}

function selectChanges(
  books: Books,
  subjectId: string,
  describeChange: DescribeChange
): (FieldVersion & { description: string; userName: string })[] {
  return sortVersions(books.findRows('fieldVersion', 'subjectId', subjectId))
    .reverse()
    .map((version) => ({
      ...version,
      description: describeChange(books, version),
      userName: getUserName(books, version.userId),
    }));
}

export function FieldChangeList({
  title,
  subjectId,
  describeChange,
}: FieldChangeListProps): ReactElement | null {
  const { formatInstant } = useDateFormat();
  const changes = useBooks(selectChanges, subjectId, describeChange);
  if (changes.length === 0) return null;

  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <ListCard aria-label={title}>
        {changes.map(({ id, description, effectiveAt, userName }) => (
          <ListRow
            key={id}
            title={description}
            subtitle={joinDetails(formatInstant(effectiveAt), userName)}
          />
        ))}
      </ListCard>
    </>
  );
}
