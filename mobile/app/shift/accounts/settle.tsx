export { SettleDebtSheet as default } from '@/features/cash/accounts/SettleDebtSheet';
