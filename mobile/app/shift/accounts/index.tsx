export { StaffAccountsSheet as default } from '@/features/cash/accounts/StaffAccountsSheet';
