export { DeliveriesSheet as default } from '@/features/distribution/deliveries/DeliveriesSheet';
