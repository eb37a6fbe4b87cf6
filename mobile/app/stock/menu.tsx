export { StockMenuSheet as default } from '@/features/stock/StockMenuSheet';
