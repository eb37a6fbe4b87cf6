import { createOrderRoute } from '@/features/orders/createOrderRoute';
import { EditOrderSheet } from '@/features/orders/form/EditOrderSheet';

export default createOrderRoute(EditOrderSheet);
