import { createMovementRoute } from '@/features/stock/movement/createMovementRoute';
import { RepriceSheet } from '@/features/stock/movement/RepriceSheet';

export default createMovementRoute(RepriceSheet);
