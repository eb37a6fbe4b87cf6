// Dated field values, so that a late record finds what was in force when it was made.
import type { Books } from '../books/books';
import type { Instant } from '../calendar';
import { sortBy } from '../collections';
import { deriveRowId } from '../ids';
import type { RuleContext } from '../records/recordDefinition';
import type { FieldValue, FieldVersion, VersionedField } from './tables';

type Subject<Field extends VersionedField> = { id: string } & { [Key in Field]?: FieldValue };

interface Version {
  effectiveAt: Instant;
  sequence: number;
}

/** Sorts oldest first. Arrival order breaks ties. */
export function sortVersions<Dated extends Version>(versions: readonly Dated[]): Dated[] {
  return sortBy(
    versions,
    (version) => version.effectiveAt,
    (version) => version.sequence
  );
}

/** Selects the version in force at `at`. A time before the first version takes the first. */
export function selectVersionAt<Dated extends Version>(
  versions: readonly Dated[],
  at: Instant
): Dated | undefined {
  const sortedVersions = sortVersions(versions);
  return sortedVersions.findLast((version) => version.effectiveAt <= at) ?? sortedVersions[0];
}

export function listFieldVersions(
  books: Books,
  subjectId: string,
  field: VersionedField
): FieldVersion[] {
  return books
    .findRows('fieldVersion', 'subjectId', subjectId)
    .filter((version) => version.field === field);
}

/** Falls back to the current value on a device that holds no versions of the field. */
export function getFieldValueAt<Field extends VersionedField, Row extends Subject<Field>>(
  books: Books,
  subject: Row,
  field: Field,
  at: Instant
): Row[Field] {
  const version = selectVersionAt(listFieldVersions(books, subject.id, field), at);
  return version ? (version.value as Row[Field]) : subject[field];
}

/**
 * Logs `value` as of the record's time and returns the field's current value. The two differ
 * when a later edit reached the server first.
 */
export function addFieldVersion<Field extends VersionedField, Value extends FieldValue>(
  context: RuleContext,
  subject: Subject<Field>,
  field: Field,
  value: Value
): Value {
  const subjectId = subject.id;
  const latest = sortVersions(listFieldVersions(context.books, subjectId, field)).at(-1);
  context.books.putRow('fieldVersion', {
    id: deriveRowId(context.recordId, `field:${subjectId}:${field}`),
    subjectId,
    field,
    value,
    previousValue: subject[field] ?? null,
    effectiveAt: context.at,
    sequence: context.sequence,
    userId: context.author.userId,
  });
  return latest && latest.effectiveAt > context.at ? (latest.value as Value) : value;
}
