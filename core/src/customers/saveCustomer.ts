import { z } from 'zod';

import { omitUndefined } from '../collections';
import { toMoney, ZERO_MONEY } from '../money';
import { hasPermission } from '../permissions';
import { defineRecord, requirePermission, type RuleContext } from '../records/recordDefinition';
import { parseOrRefuse } from '../records/refusal';
import { addFieldVersion } from '../review/fieldVersions';
import { idSchema, moneySchema, nameSchema, phoneSchema } from '../schemas';
import { getBakerySetting } from '../team/tables';
import { postCustomerEntry } from './ledger';
import type { Customer } from './tables';

const requiredFieldsSchema = z.object({ customerId: idSchema, name: nameSchema });

function createCustomer({ author, bakery }: RuleContext, edit: unknown): Customer {
  const { customerId: id, name } = parseOrRefuse(requiredFieldsSchema, edit);
  const defaultCreditLimit = getBakerySetting(bakery, 'defaultCreditLimit');
  return {
    id,
    name,
    phone: null,
    creditLimit: hasPermission(author, 'supervise') ? null : defaultCreditLimit,
    balance: ZERO_MONEY,
    debts: [],
    openingBalance: ZERO_MONEY,
    refundDue: ZERO_MONEY,
    purchaseCount: 0,
    purchaseTotal: ZERO_MONEY,
    firstPurchaseAt: null,
    lastPurchaseAt: null,
  };
}

export const saveCustomer = defineRecord({
  permission: 'sell',
  schema: requiredFieldsSchema.partial({ name: true }).extend({
    phone: phoneSchema.nullish(),
    creditLimit: moneySchema.nullish(),
    /** Debt from before the bakery used Loafbook. A new value posts only the difference. */
    openingBalance: moneySchema.optional(),
  }),

  checkAndMove(context, edit) {
    const { books, author } = context;
    const { customerId, creditLimit, openingBalance, ...contact } = edit;
    const before = books.getRow('customer', customerId) ?? createCustomer(context, edit);
    const customer = { ...before, ...omitUndefined(contact) };
    if (creditLimit !== undefined && creditLimit !== before.creditLimit) {
      requirePermission(author, 'supervise');
      customer.creditLimit = addFieldVersion(context, before, 'creditLimit', creditLimit);
    }
    books.putRow('customer', customer);

    if (openingBalance !== undefined && openingBalance !== before.openingBalance) {
      requirePermission(author, 'supervise');
      books.putRow('customer', { ...customer, openingBalance });
      postCustomerEntry(context, {
        customerId,
        kind: 'opening',
        amount: toMoney(openingBalance - before.openingBalance),
      });
    }
  },
});
