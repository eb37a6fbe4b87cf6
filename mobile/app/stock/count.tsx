export { CountSheet as default } from '@/features/stock/count/CountSheet';
