// Finds customers by name or phone, however either was typed.
import type { Books } from '../books/books';
import { normalizeName } from '../search';
import type { Customer } from './tables';

type Contact = Pick<Customer, 'name' | 'phone'>;

const CALLING_CODE = '234';
const NATIONAL_PREFIX = new RegExp(`^(0*${CALLING_CODE})?0*`);

/** Reduces "+234 803 555 0101" and "0803-555-0101" to "8035550101". */
export function normalizePhone(phone: string | null): string {
  return (phone ?? '').replace(/\D/g, '').replace(NATIONAL_PREFIX, '');
}

export function getCustomerSearchText({ name, phone }: Contact): string {
  const digits = normalizePhone(phone);
  return digits ? `${name} ${phone} 0${digits} +${CALLING_CODE}${digits}` : name;
}

export interface Duplicate {
  field: keyof Contact;
  customer: Customer;
}

/** Ignores a field that is unchanged from `original`, the customer being edited. */
export function findDuplicateCustomer(
  books: Books,
  contact: Contact,
  original?: Customer
): Duplicate | undefined {
  function findMatch(
    field: keyof Contact,
    getKey: (contact: Contact) => string
  ): Duplicate | undefined {
    const key = getKey(contact);
    if (!key || (original && getKey(original) === key)) return undefined;
    const customer = books.listRows('customer').find((other) => getKey(other) === key);
    return customer && { field, customer };
  }
  return (
    findMatch('phone', ({ phone }) => normalizePhone(phone)) ??
    findMatch('name', ({ name }) => normalizeName(name))
  );
}
