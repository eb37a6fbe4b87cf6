export { PayOutSheet as default } from '@/features/cash/PayOutSheet';
