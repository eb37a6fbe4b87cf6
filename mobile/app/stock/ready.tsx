export { ReadyProductSheet as default } from '@/features/dashboard/ReadyProductSheet';
