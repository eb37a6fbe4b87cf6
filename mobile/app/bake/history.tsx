export { RunHistorySheet as default } from '@/features/production/history/RunHistorySheet';
