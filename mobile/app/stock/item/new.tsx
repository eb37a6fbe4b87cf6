export { NewItemSheet as default } from '@/features/stock/itemForm/NewItemSheet';
