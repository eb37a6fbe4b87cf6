import { createCustomerRoute } from '@/features/customers/createCustomerRoute';
import { WriteOffSheet } from '@/features/customers/WriteOffSheet';

export default createCustomerRoute(WriteOffSheet);
