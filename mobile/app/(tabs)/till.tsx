export { TillScreen as default } from '@/features/sales/TillScreen';
