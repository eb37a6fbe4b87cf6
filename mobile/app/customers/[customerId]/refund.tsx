import { createCustomerRoute } from '@/features/customers/createCustomerRoute';
import { RefundSheet } from '@/features/customers/RefundSheet';

export default createCustomerRoute(RefundSheet);
