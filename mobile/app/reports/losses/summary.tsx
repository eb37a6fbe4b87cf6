export { SummaryMailSheet as default } from '@/features/losses/SummaryMailSheet';
