export { NewOrderSheet as default } from '@/features/orders/form/NewOrderSheet';
