export { ItemSheet as default } from '@/features/stock/item/ItemSheet';
