export { ExpensesScreen as default } from '@/features/finance/ExpensesScreen';
