export const repaymentVoids = `
ALTER TABLE customer_entry
  ADD COLUMN shift_id uuid,
  ADD COLUMN cleared_debts jsonb NOT NULL DEFAULT '[]';

ALTER TABLE payment_check ADD COLUMN is_voided boolean NOT NULL DEFAULT false;
`;
