export { PaySheet as default } from '@/features/sales/PaySheet';
