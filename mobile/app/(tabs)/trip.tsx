export { TripScreen as default } from '@/features/distribution/trip/TripScreen';
