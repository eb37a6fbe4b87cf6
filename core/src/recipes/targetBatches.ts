// Scaling backwards from a target. Batch counts have three decimals.

/** Rounds up, so that the run is expected to make at least `units`. */
export function calculateBatchesToMake(units: number, unitsPerBatch: number): number {
  return Math.ceil((units * 1000) / unitsPerBatch) / 1000;
}

/** Rounds down, so that the run needs at most `qty`. */
export function calculateBatchesToUse(qty: number, qtyPerBatch: number): number {
  return Number((BigInt(qty) * 1000n) / BigInt(qtyPerBatch)) / 1000;
}
