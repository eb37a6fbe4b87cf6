export { EditItemSheet as default } from '@/features/stock/itemForm/EditItemSheet';
