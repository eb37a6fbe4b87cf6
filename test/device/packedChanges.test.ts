import { packChanges, packedChangesSchema } from '@/sync/packedChanges';
import type { StoredChange } from '@/sync/secureRecipes';

test.each([
  ['a row', { kind: 'outlet', id: 'shop', row: { id: 'shop', name: 'Ikeja' } }],
  ['a removal', { kind: 'outlet', id: 'shop', row: null }],
])('%s is unchanged after packing and parsing', (_description, change) => {
  expect(packedChangesSchema.parse(packChanges([change as StoredChange]))).toEqual([change]);
});

test.each([
  ['a value that is not an array', {}],
  ['a change that is not an array', [null]],
  ['a change without a kind', [[null, 'shop']]],
  ['a change without a row or id', [['outlet', null]]],
  ['a row without an id', [['outlet', { name: 'Ikeja' }]]],
])('rejects %s', (_description, value) => {
  expect(packedChangesSchema.safeParse(value).success).toBe(false);
});
