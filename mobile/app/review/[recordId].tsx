export { ReviewEntrySheet as default } from '@/features/review/ReviewEntrySheet';
