export { LossesSheet as default } from '@/features/losses/LossesSheet';
