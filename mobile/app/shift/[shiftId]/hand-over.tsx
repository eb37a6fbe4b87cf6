export { HandOverSheet as default } from '@/features/cash/HandOverSheet';
