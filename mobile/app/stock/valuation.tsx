export { ValuationSheet as default } from '@/features/stock/valuation/ValuationSheet';
