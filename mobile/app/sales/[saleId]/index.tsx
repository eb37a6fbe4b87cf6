export { ReceiptSheet as default } from '@/features/receipts/ReceiptSheet';
