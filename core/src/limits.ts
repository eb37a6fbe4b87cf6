/** Upper bounds on input. Forms and the server enforce the same values. */
export const LIMITS = {
  recordsPerPush: 500,
  /** What a member may still send after each deactivation: records, and characters of `data`. */
  heldRecords: 2000,
  heldDataLength: 2_000_000,
  /** Characters of JSON: more than the largest `data` that the other limits allow. */
  recordDataLength: 64_000,
  /** Characters of base64: a 45 kB JPEG. */
  photoLength: 60_000,
  /** In pixels. */
  photoSide: 1024,
  linesPerRecord: 200,
  importBytes: 10 * 1024 * 1024,
  importRows: 20_000,
  importColumns: 500,
  paymentsPerSale: 10,
  nameLength: 120,
  unitNameLength: 40,
  phoneLength: 40,
  noteLength: 500,
  deviceIdLength: 100,
  receiptNumberLength: 24,
  /** In kobo: ₦10 billion. */
  money: 1_000_000_000_000,
  /** In thousandths of a recipe unit: 10,000 tonnes. */
  quantity: 10_000_000_000_000,
  units: 10_000_000,
  marginPercent: 99,
  batches: 10_000,
} as const;
