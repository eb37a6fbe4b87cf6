export { RunSheet as default } from '@/features/production/RunSheet';
