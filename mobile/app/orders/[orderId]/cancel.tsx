import { createOrderRoute } from '@/features/orders/createOrderRoute';
import { CancelOrderSheet } from '@/features/orders/CancelOrderSheet';

export default createOrderRoute(CancelOrderSheet);
