export { AuditLogSheet as default } from '@/features/stock/AuditLogSheet';
