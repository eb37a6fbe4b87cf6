export { StaffAccountSheet as default } from '@/features/cash/accounts/StaffAccountSheet';
