export { CorrectTripSheet as default } from '@/features/distribution/trip/CorrectTripSheet';
