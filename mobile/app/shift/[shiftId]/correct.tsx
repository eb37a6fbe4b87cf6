export { CorrectCountSheet as default } from '@/features/cash/CorrectCountSheet';
