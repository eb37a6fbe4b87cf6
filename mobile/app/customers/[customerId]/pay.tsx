import { createCustomerRoute } from '@/features/customers/createCustomerRoute';
import { RepaymentSheet } from '@/features/customers/RepaymentSheet';

export default createCustomerRoute(RepaymentSheet);
