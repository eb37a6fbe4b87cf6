export { LossListSheet as default } from '@/features/losses/LossListSheet';
