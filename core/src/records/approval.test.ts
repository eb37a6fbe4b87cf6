import { deriveApprovalKey, signApproval, type ApprovedContent } from './approval';

const key = deriveApprovalKey('manager', 'token');
const content = {
  id: 'sale',
  type: 'sale.make',
  data: { units: 2, unitPrice: 500 },
  override: 'Regular',
};
const { signature } = signApproval(key, 'cashier', content);

const signChangedContent = (changes: Partial<ApprovedContent>) =>
  signApproval(key, 'cashier', { ...content, ...changes }).signature;

test.each([
  { id: 'other' },
  { type: 'sale.return' },
  { data: { units: 20, unitPrice: 500 } },
  { override: 'Other' },
])('an approval does not cover a record with %j', (changes) => {
  expect(signChangedContent(changes)).not.toBe(signature);
});

test("an approval does not cover another member's record", () => {
  expect(signApproval(key, 'driver', content).signature).not.toBe(signature);
});

test("another token's key gives another signature", () => {
  expect(
    signApproval(deriveApprovalKey('manager', 'other'), 'cashier', content).signature
  ).not.toBe(signature);
});

test('the order of the fields does not affect the signature', () => {
  expect(signChangedContent({ data: { unitPrice: 500, units: 2 } })).toBe(signature);
});

test('a sale can get its receipt number after its approval', () => {
  expect(signChangedContent({ data: { ...content.data, receiptNumber: 'K7M2QX-0042' } })).toBe(
    signature
  );
});

test("an approval does not contain its key's secret", () => {
  expect(Object.values(signApproval(key, 'cashier', content))).not.toContain(key.secret);
});
