export { PackRunSheet as default } from '@/features/production/pack/PackRunSheet';
