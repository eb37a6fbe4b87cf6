export { QueueSheet as default } from '@/features/sync/QueueSheet';
