import { createCustomerRoute } from '@/features/customers/createCustomerRoute';
import { CustomerSheet } from '@/features/customers/CustomerSheet';

export default createCustomerRoute(CustomerSheet);
