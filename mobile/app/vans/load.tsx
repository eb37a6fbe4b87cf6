export { LoadVanSheet as default } from '@/features/distribution/hub/load/LoadVanSheet';
