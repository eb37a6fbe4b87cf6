export { TripListSheet as default } from '@/features/reports/TripListSheet';
