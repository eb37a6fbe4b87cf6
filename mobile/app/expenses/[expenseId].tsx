export { ExpenseDetailsSheet as default } from '@/features/finance/ExpenseDetailsSheet';
