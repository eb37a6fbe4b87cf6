import { groupBy, omitUndefined } from '../collections';
import { normalizePhone } from '../customers/contacts';
import type { Customer } from '../customers/tables';
import type { Money } from '../money';
import { hasPermission } from '../permissions';
import { phoneSchema } from '../schemas';
import { normalizeName } from '../search';
import type { Member } from '../team/tables';
import { hasLedgerHistory, type CustomerEdit } from './importCustomers';
import { inferDecimalMark } from './numbers';
import type { PlanContext, RowPlan } from './plan';
import { RowReader } from './rowReader';
import type { TableRow } from './table';

/** A Nigerian mobile number that a spreadsheet stored as a number. */
const MOBILE_WITHOUT_ZERO = /^([789][01]\d{8})(?:\.0+)?$/;
const SCIENTIFIC_NOTATION = /\de\+?\d/i;

function readPhone(reader: RowReader): string | undefined {
  const phone = reader.getText('phone').replace(/^'|^="|"$/g, '');
  if (phone === '') return undefined;
  const isValid =
    normalizePhone(phone) !== '' &&
    !SCIENTIFIC_NOTATION.test(phone) &&
    phoneSchema.safeParse(phone).success;
  return isValid
    ? phone.replace(MOBILE_WITHOUT_ZERO, '0$1')
    : reader.reportProblem('invalidPhone', 'phone');
}

function readOpeningDebt(reader: RowReader, existing: Customer | undefined): Money | undefined {
  const debt = reader.readMoney('debt');
  if (!debt || debt === existing?.balance || debt === existing?.openingBalance) return undefined;
  return existing && hasLedgerHistory(existing)
    ? reader.reportProblem('hasDebtHistory', 'debt')
    : debt;
}

function readCreditChanges(reader: RowReader, member: Member, existing?: Customer): CustomerEdit {
  function checkPermission(field: 'creditLimit' | 'debt', amount?: Money): Money | undefined {
    const isAllowed = amount === undefined || hasPermission(member, 'supervise');
    return isAllowed ? amount : reader.reportProblem('needsManager', field);
  }
  const limit = reader.readMoney('creditLimit');
  return omitUndefined({
    creditLimit:
      limit === existing?.creditLimit ? undefined : checkPermission('creditLimit', limit),
    openingBalance: checkPermission('debt', readOpeningDebt(reader, existing)),
  });
}

export function getContactKey(name: string, phone: string | null = null): string {
  return `${normalizePhone(phone)}:${normalizeName(name)}`;
}

/** The returned function takes the layout's rows in order, each once. */
export function createCustomerPlanner(
  context: PlanContext
): (row: TableRow) => RowPlan<CustomerEdit> {
  const customers = context.books.listRows('customer');
  const customersByContact = groupBy(customers, ({ name, phone }) => getContactKey(name, phone));
  const customersByName = groupBy(customers, ({ name }) => normalizeName(name));
  const usedPhones = new Set(customers.map(({ phone }) => normalizePhone(phone)));
  const decimalMark = inferDecimalMark(context.layout);
  const plannedNames = new Set<string>();
  const plannedContacts = new Set<string>();

  /** The name must match. The phone must too, if both the row and the customer have one. */
  function findMatches(name: string, phone: string | undefined): Customer[] {
    const exactMatches = customersByContact.get(getContactKey(name, phone));
    if (exactMatches) return exactMatches;
    const nameKey = normalizeName(name);
    if (plannedNames.has(nameKey)) return [];
    return (
      (phone ? customersByContact.get(getContactKey(name)) : customersByName.get(nameKey)) ?? []
    );
  }

  return (row) => {
    const reader = new RowReader(context, row, decimalMark);
    const name = reader.readName();
    if (!name) return reader.buildPlan('skip');
    const phone = readPhone(reader);
    const nameKey = normalizeName(name);
    const contactKey = getContactKey(name, phone);
    const isRepeatedName = plannedNames.has(nameKey);
    if (phone ? plannedContacts.has(contactKey) : isRepeatedName)
      return reader.skipRow('duplicateRow');

    const [existing, otherMatch] = findMatches(name, phone);
    if (otherMatch) return reader.skipRow('severalMatches');
    const newPhone = existing?.phone ? undefined : phone;
    if (newPhone) {
      if (usedPhones.has(normalizePhone(newPhone))) return reader.skipRow('phoneTaken', 'phone');
      usedPhones.add(normalizePhone(newPhone));
    }
    plannedNames.add(nameKey);
    plannedContacts.add(contactKey);

    const changes = omitUndefined({
      phone: newPhone,
      ...readCreditChanges(reader, context.member, existing),
    });
    if (!existing) {
      if (isRepeatedName || customersByName.has(nameKey)) reader.reportProblem('sameName', 'name');
      return reader.buildPlan('add', { name, ...changes });
    }
    if (Object.keys(changes).length === 0) return reader.buildPlan('unchanged');
    return reader.buildPlan('update', { customerId: existing.id, ...changes });
  };
}
