export { ExpenseSheet as default } from '@/features/finance/ExpenseSheet';
