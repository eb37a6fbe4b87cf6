export { ApprovalsSheet as default } from '@/features/stock/approvals/ApprovalsSheet';
