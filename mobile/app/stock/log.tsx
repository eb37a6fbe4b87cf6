export { AuditLogSheet as default } from '@/features/stock/log/AuditLogSheet';
