export { BakerySheet as default } from '@/features/settings/BakerySheet';
