import { ShopBakery } from '@loafbook/test/support/shopBakery';

import { createSearch } from '../search';
import { findDuplicateCustomer, getCustomerSearchText } from './contacts';

let bakery: ShopBakery;

beforeEach(() => {
  bakery = new ShopBakery();
  bakery.submitRecord('customer.save', {
    customerId: bakery.customerId,
    name: 'Ìyá Bísí',
    phone: '0803-555-0101',
  });
});

describe.each(['08035550101', '0803 555 0101', '+234 803 555 0101', '2348035550101'])(
  'phone %s',
  (phone) => {
    test('is a duplicate', () => {
      expect(findDuplicateCustomer(bakery.books, { name: 'Kiosk', phone })?.field).toBe('phone');
    });

    test('finds the customer', () => {
      expect(createSearch([bakery.getCustomer()], getCustomerSearchText)(phone)).toHaveLength(1);
    });
  }
);

test('a name is a duplicate regardless of case and accents', () => {
  expect(findDuplicateCustomer(bakery.books, { name: 'iya  bisi', phone: null })?.field).toBe(
    'name'
  );
});

test('an edited customer does not duplicate itself', () => {
  const customer = bakery.getCustomer();
  expect(findDuplicateCustomer(bakery.books, customer, customer)).toBeUndefined();
});

test('a customer without a phone is searched by name alone', () => {
  expect(getCustomerSearchText({ name: 'Canteen', phone: null })).toBe('Canteen');
});
