export { PaymentListSheet as default } from '@/features/reports/PaymentListSheet';
