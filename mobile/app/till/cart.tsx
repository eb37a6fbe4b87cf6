export { CartSheet as default } from '@/features/sales/CartSheet';
