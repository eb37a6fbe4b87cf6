import { TestBakery } from '@loafbook/test/support/testBakery';

test('an edit leaves the other settings unchanged', () => {
  const bakery = new TestBakery();
  const before = bakery.getRow('bakery', bakery.id);
  bakery.submitRecord('bakery.update', { phone: '0803 000 0000', name: undefined });
  expect(bakery.getRow('bakery', bakery.id)).toEqual({ ...before, phone: '0803 000 0000' });
});

test('an unknown time zone is refused', () => {
  expect(new TestBakery().getRefusal('bakery.update', { timeZone: 'Lagos' })).toMatchObject({
    problem: expect.stringContaining('timeZone'),
  });
});
