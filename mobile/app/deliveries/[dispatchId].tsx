export { DeliverySheet as default } from '@/features/distribution/deliveries/DeliverySheet';
