export { SaleReturnSheet as default } from '@/features/returns/SaleReturnSheet';
