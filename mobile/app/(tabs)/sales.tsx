export { SalesScreen as default } from '@/features/salesHistory/SalesScreen';
