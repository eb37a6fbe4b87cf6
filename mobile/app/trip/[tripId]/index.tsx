export { TripSheet as default } from '@/features/distribution/trip/TripSheet';
