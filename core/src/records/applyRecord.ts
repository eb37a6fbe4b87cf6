// Turns a record into row changes. Devices and the server both call this function.
import { raiseLowStockAlerts } from '../alerts/lowStock';
import { raiseMarginAlerts } from '../alerts/marginDrop';
import { UnsafeIntegerError } from '../arithmetic';
import { requireRow, type Books } from '../books/books';
import { DraftBooks } from '../books/draftBooks';
import { applyChanges } from '../books/memoryBooks';
import type { RowChange, RowKind } from '../books/tables';
import { postMovementLoss } from '../finance/losses';
import { addLedgerRowToTotals, LEDGER_KINDS } from '../finance/totals';
import { updateProductCosts } from '../recipes/productCosts';
import { attachDataToFlags, flagRecord } from '../review/flagRecord';
import { stampRemainingMovements } from '../stock/movements';
import { requireSafeValuation } from '../stock/valuation';
import { findFormerAccess } from '../team/formerAccess';
import type { RecordEnvelope } from './envelope';
import { getOverride, type OverridableReason, type Override } from './override';
import {
  requirePermission,
  type DelegatedRecord,
  type RecordDefinition,
  type RuleContext,
} from './recordDefinition';
import { parseOrRefuse, Refusal, type RefusalReason } from './refusal';
import { isRecordType, RECORD_DEFINITIONS } from './registry';

export interface ApplyOptions extends Pick<RuleContext, 'author' | 'at' | 'sequence' | 'isLate'> {
  bakeryId: string;
  /**
   * The steps after `moves` need the full books, which only the server and members who may read
   * finance hold. The server stops at `costs`, and adds many records to the totals at once.
   */
  lastStep: 'moves' | 'costs' | 'totals';
}

export type ApplyResult = { ok: true; changes: RowChange[] } | { ok: false; reason: RefusalReason };

function getDefinition(type: string): RecordDefinition {
  if (isRecordType(type)) return RECORD_DEFINITIONS[type];
  throw new Refusal('invalid_record', { problem: `type: Unknown record type "${type}"` });
}

/** The part of the cost step that every record type shares. */
function applyCommonCosts(context: RuleContext): void {
  for (const movement of stampRemainingMovements(context)) postMovementLoss(context, movement);
  updateProductCosts(context);
  requireSafeValuation(context.books);
  raiseLowStockAlerts(context);
  raiseMarginAlerts(context);
}

function updateTotals({ books, bakery }: RuleContext): void {
  for (const kind of LEDGER_KINDS) {
    for (const row of books.listWrittenRows(kind)) {
      addLedgerRowToTotals(books, kind, row, bakery.timeZone);
    }
  }
}

function runRules(
  books: Books,
  record: RecordEnvelope,
  options: ApplyOptions,
  assumedOverride?: Override
): RowChange[] {
  const { at, sequence, isLate } = options;
  const definition = getDefinition(record.type);
  const formerAccess = definition.requiresCurrentAccess ? null : findFormerAccess(books, options);
  const author = { ...options.author, ...formerAccess };
  requirePermission(author, definition.permission);
  const data = parseOrRefuse(definition.schema, record.data);
  if (!author.active) throw new Refusal('member_deactivated', { memberId: author.id });

  const context: RuleContext = {
    books: new DraftBooks(books),
    bakery: requireRow(books, 'bakery', options.bakeryId),
    author,
    recordId: record.id,
    recordType: record.type,
    deviceId: record.deviceId,
    at,
    sequence,
    override: assumedOverride ?? getOverride(books, record, author),
    isLate,
  };

  definition.checkAndMove(context, data);
  if (context.override) {
    const { reason, approvedBy } = context.override;
    flagRecord(context, { code: 'override', reason, approvedBy });
  }
  if (formerAccess) flagRecord(context, { code: 'former_access', ...formerAccess });
  if (options.lastStep !== 'moves') {
    definition.applyCosts?.(context, data);
    applyCommonCosts(context);
  }
  if (options.lastStep === 'totals') updateTotals(context);
  attachDataToFlags(context, data);

  const delegated = definition.getDelegatedRecord?.(context, data);
  if (delegated) applyDelegatedRecord(context.books, delegated, options);
  return context.books.listChanges();
}

function applyDelegatedRecord(
  books: DraftBooks,
  { record, author }: DelegatedRecord,
  options: ApplyOptions
): void {
  if (getDefinition(record.type).requiresCurrentAccess) {
    throw new Refusal('not_reapplicable', { recordType: record.type });
  }
  // `author` already has the access to apply, so no former access may replace it.
  const isLate = (kind: RowKind): boolean => kind !== 'member';
  const delegatedOptions = { ...options, author, at: record.at, isLate };
  applyChanges(books, runRules(books, record, delegatedOptions));
}

function catchRefusal(computeChanges: () => RowChange[]): ApplyResult {
  try {
    return { ok: true, changes: computeChanges() };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, reason: error.reason };
    if (error instanceof UnsafeIntegerError) {
      return { ok: false, reason: { code: 'amount_too_large', problem: error.message } };
    }
    throw error;
  }
}

/** Computes the record's changes, or the reason to refuse it. Never writes to `books`. */
export function applyRecord(
  books: Books,
  record: RecordEnvelope,
  options: ApplyOptions
): ApplyResult {
  return catchRefusal(() => runRules(books, record, options));
}

/**
 * Lists every refusal that an override of the record would waive, so that a Manager approves none
 * unseen. The list is empty if the record would be refused even then. Never writes to `books`.
 */
export function previewOverride(
  books: Books,
  record: RecordEnvelope,
  { bakeryId, author }: Pick<ApplyOptions, 'bakeryId' | 'author'>
): OverridableReason[] {
  const override: Override = { reason: '', approvedBy: author.userId, waivedRefusals: [] };
  const options: ApplyOptions = {
    bakeryId,
    author,
    at: record.at,
    sequence: Number.MAX_SAFE_INTEGER,
    isLate: () => false,
    lastStep: 'moves',
  };
  const result = catchRefusal(() => runRules(books, record, options, override));
  return result.ok ? override.waivedRefusals : [];
}
