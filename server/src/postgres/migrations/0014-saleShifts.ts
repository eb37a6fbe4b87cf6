export const saleShifts = `
ALTER TABLE sale ADD COLUMN shift_id uuid;
`;
