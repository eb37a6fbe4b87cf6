import { createMovementRoute } from '@/features/stock/movement/createMovementRoute';
import { CorrectReceiptSheet } from '@/features/stock/movement/CorrectReceiptSheet';

export default createMovementRoute(CorrectReceiptSheet);
