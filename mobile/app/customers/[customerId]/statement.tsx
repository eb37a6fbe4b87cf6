import { createCustomerRoute } from '@/features/customers/createCustomerRoute';
import { StatementSheet } from '@/features/customers/StatementSheet';

export default createCustomerRoute(StatementSheet);
