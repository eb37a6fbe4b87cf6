export { ReceiveSheet as default } from '@/features/stock/ReceiveSheet';
