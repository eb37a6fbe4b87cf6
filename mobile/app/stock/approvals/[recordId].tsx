export { ApprovalSheet as default } from '@/features/stock/approvals/ApprovalSheet';
