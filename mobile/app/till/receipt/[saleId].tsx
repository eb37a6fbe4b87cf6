export { ReceiptSheet as default } from '@/features/sales/ReceiptSheet';
