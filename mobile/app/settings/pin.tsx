export { PinSheet as default } from '@/features/account/pin/PinSheet';
