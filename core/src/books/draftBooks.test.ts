import { DraftBooks } from './draftBooks';
import { applyChanges, MemoryBooks } from './memoryBooks';

const shop = { id: 'a', name: 'Yaba', kind: 'shop' } as const;
const van = { ...shop, kind: 'van' } as const;

function createDraft() {
  const base = new MemoryBooks();
  base.putRow('outlet', shop);
  return { base, draft: new DraftBooks(base) };
}

test('a write leaves the base untouched', () => {
  const { base, draft } = createDraft();
  draft.putRow('outlet', van);
  expect([base.getRow('outlet', 'a'), draft.getRow('outlet', 'a')]).toEqual([shop, van]);
});

test('a search omits a base row whose field the draft changed', () => {
  const { draft } = createDraft();
  draft.putRow('outlet', van);
  expect(draft.findRows('outlet', 'kind', 'shop')).toEqual([]);
});

test('a removal hides the base row', () => {
  const { draft } = createDraft();
  draft.removeRow('outlet', 'a');
  expect(draft.listRows('outlet')).toEqual([]);
});

test('applying the changes updates an existing index of the base', () => {
  const { base, draft } = createDraft();
  base.findRows('outlet', 'kind', 'shop');
  draft.removeRow('outlet', 'a');
  draft.putRow('outlet', { ...shop, id: 'b' });
  applyChanges(base, draft.listChanges());
  expect(base.findRows('outlet', 'kind', 'shop')).toEqual([{ ...shop, id: 'b' }]);
});
