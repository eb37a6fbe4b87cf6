export { ArchivedItemsSheet as default } from '@/features/stock/ArchivedItemsSheet';
