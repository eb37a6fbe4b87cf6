export { NewItemSheet as default } from '@/features/stock/NewItemSheet';
