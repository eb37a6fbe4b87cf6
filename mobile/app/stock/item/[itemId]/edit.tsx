export { EditItemSheet as default } from '@/features/stock/EditItemSheet';
