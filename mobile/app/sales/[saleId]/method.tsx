export { ChangeMethodSheet as default } from '@/features/receipts/ChangeMethodSheet';
