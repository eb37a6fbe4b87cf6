export { BakeScreen as default } from '@/features/production/BakeScreen';
