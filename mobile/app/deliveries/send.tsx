export { SendSheet as default } from '@/features/distribution/deliveries/SendSheet';
