import { createOrderRoute } from '@/features/orders/createOrderRoute';
import { OrderSheet } from '@/features/orders/OrderSheet';

export default createOrderRoute(OrderSheet);
