export { ItemSheet as default } from '@/features/stock/ItemSheet';
