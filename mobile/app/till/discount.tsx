export { DiscountSheet as default } from '@/features/sales/DiscountSheet';
