import { createMovementRoute } from '@/features/stock/movement/createMovementRoute';
import { MovementDetailsSheet } from '@/features/stock/movement/MovementDetailsSheet';

export default createMovementRoute(MovementDetailsSheet);
