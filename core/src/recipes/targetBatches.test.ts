import { calculateBatchesToMake, calculateBatchesToUse } from './targetBatches';

test('a product target rounds the batch count up', () => {
  expect(calculateBatchesToMake(400, 90)).toBe(4.445);
});

test('an ingredient target rounds the batch count down', () => {
  expect(calculateBatchesToUse(20_000, 30_000)).toBe(0.666);
});
