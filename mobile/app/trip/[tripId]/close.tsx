export { CloseTripSheet as default } from '@/features/distribution/trip/CloseTripSheet';
