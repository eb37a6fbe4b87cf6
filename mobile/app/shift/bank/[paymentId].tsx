export { UnreceivedPaymentSheet as default } from '@/features/cash/bank/UnreceivedPaymentSheet';
