export { MoveSheet as default } from '@/features/stock/move/MoveSheet';
