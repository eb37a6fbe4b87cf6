export { MovementSheet as default } from '@/features/stock/movement/MovementSheet';
