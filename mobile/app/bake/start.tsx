export { StartRunSheet as default } from '@/features/production/start/StartRunSheet';
