export { NewCustomerSheet as default } from '@/features/customers/NewCustomerSheet';
