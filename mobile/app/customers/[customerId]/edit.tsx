import { createCustomerRoute } from '@/features/customers/createCustomerRoute';
import { CustomerFormSheet } from '@/features/customers/CustomerFormSheet';

export default createCustomerRoute(CustomerFormSheet);
