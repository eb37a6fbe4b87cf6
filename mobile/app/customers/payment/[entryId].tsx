export { RepaymentCorrectionSheet as default } from '@/features/customers/RepaymentCorrectionSheet';
