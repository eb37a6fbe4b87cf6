export { CloseShiftSheet as default } from '@/features/cash/CloseShiftSheet';
