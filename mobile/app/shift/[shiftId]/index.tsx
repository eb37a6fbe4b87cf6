export { ShiftSheet as default } from '@/features/cash/ShiftSheet';
