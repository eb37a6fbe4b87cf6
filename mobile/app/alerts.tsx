export { AlertsSheet as default } from '@/features/alerts/AlertsSheet';
