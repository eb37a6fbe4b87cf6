export { BankCheckSheet as default } from '@/features/cash/bank/BankCheckSheet';
